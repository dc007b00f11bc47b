import AtSign from 'lucide-react-native/icons/at-sign';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FieldStatus } from '../../components/FieldStatus';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { SPACING } from '../../theme/metrics';
import { HANDLE_INPUT_PROPS } from './handleInput';

interface HandleSearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  isSearching: boolean;
}

export function HandleSearchField({
  isSearching,
  ...fieldProps
}: HandleSearchFieldProps): ReactElement {
  return (
    <TextField
      {...HANDLE_INPUT_PROPS}
      {...fieldProps}
      label="Search by handle"
      isLabelHidden
      variant="filled"
      icon={AtSign}
      returnKeyType="search"
      trailing={
        <>
          {isSearching && <FieldStatus label="Searching" isLoading />}
          {fieldProps.value !== '' && (
            <IconButton
              icon={X}
              accessibilityLabel="Clear search"
              variant="plain"
              iconColor="textMuted"
              onPress={() => fieldProps.onChangeText('')}
              style={styles.clearButton}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginEnd: -SPACING.md } });
