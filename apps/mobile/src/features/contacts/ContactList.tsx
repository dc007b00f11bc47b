import type { User } from '@capsule/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Divider } from '../../components/Divider';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { ContactRow } from './ContactRow';

interface ContactListProps {
  contacts: User[];
  isBlocked: (contact: User) => boolean;
  onOpenMenu: (contact: User) => void;
  header: ReactElement;
  footer: ReactElement | null;
}

export function ContactList({
  contacts,
  isBlocked,
  onOpenMenu,
  header,
  footer,
}: ContactListProps): ReactElement {
  const list = useRef<FlashListRef<User>>(null);
  useScrollToTop(list);

  return (
    <FlashList
      ref={list}
      data={contacts}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ContactRow contact={item} isBlocked={isBlocked(item)} onOpenMenu={onOpenMenu} />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      // Anchoring would leave the list scrolled to a matching row when the search is cleared.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xl },
});
