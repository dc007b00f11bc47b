import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FieldStatus } from './FieldStatus';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps extends ComponentProps<typeof TextField> {
  value: string;
  onChangeText: (text: string) => void;
  isSearching?: boolean;
}

export function SearchField({
  isSearching = false,
  ...fieldProps
}: SearchFieldProps): ReactElement {
  return (
    <TextField
      isLabelHidden
      variant="filled"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        <>
          {isSearching && <FieldStatus label="Searching" isLoading />}
          {fieldProps.value !== '' && (
            <IconButton
              icon={X}
              variant="plain"
              size={34}
              accessibilityLabel="Clear search"
              onPress={() => fieldProps.onChangeText('')}
              style={styles.clearButton}
            />
          )}
        </>
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginEnd: -14 } });
