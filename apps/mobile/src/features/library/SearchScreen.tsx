import { MAX_SEARCH_QUERY_LENGTH } from '@capsule/contract';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useDebounce } from 'use-debounce';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { SearchResults } from './SearchResults';

const SEARCH_DEBOUNCE_MS = 250;

export function SearchScreen(): ReactElement {
  const [text, setText] = useState('');
  const [debouncedQuery] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  return (
    <Screen>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel="Back"
          onPress={() => router.dismissTo('/')}
        />
        <SearchField
          label="Search capsules"
          placeholder="Search capsules"
          icon={Search}
          value={text}
          onChangeText={setText}
          maxLength={MAX_SEARCH_QUERY_LENGTH}
          autoFocus
          containerStyle={styles.flexible}
        />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.flexible}>
        <SearchResults query={text === '' ? '' : debouncedQuery} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SCREEN_MARGIN - 2,
    paddingEnd: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  flexible: { flex: 1 },
});
