import type { User } from '@capsule/contract';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { LargeHeader } from '../../components/LargeHeader';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { SkeletonRows } from '../../components/SkeletonRows';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { useBlockedUsers } from '../moderation/moderationQueries';
import { StaleDataBanner } from '../shell/StaleDataBanner';
import { ContactList } from './ContactList';
import { ContactMenu } from './ContactMenu';
import { useContacts } from './contactQueries';
import { ContactSearchResult } from './ContactSearchResult';
import { EmptyContacts } from './EmptyContacts';
import { filterContacts } from './filterContacts';
import { HandleSearchField } from './HandleSearchField';
import { ShareHandleCard } from './ShareHandleCard';
import { useHandleLookup } from './useHandleLookup';
import { useShareHandle } from './useShareHandle';

export function ContactsScreen(): ReactElement {
  const contactsQuery = useContacts();
  const { data: blockedUsers = [] } = useBlockedUsers();
  const shareHandle = useShareHandle();
  const [searchText, setSearchText] = useState('');
  const lookup = useHandleLookup(searchText);
  // The contact outlives the menu's visibility, because the menu's later sheets still need it.
  const [menuContact, setMenuContact] = useState<User | null>(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const visibleContacts = filterContacts(contactsQuery.data ?? [], searchText);
  const isSearching = searchText.trim() !== '';

  function isBlocked(contact: User): boolean {
    return blockedUsers.some(({ id }) => id === contact.id);
  }

  function openMenu(contact: User): void {
    Keyboard.dismiss();
    setMenuContact(contact);
    setIsMenuVisible(true);
  }

  function finishSearch(): void {
    Keyboard.dismiss();
    setSearchText('');
  }

  const notices = (
    <View style={styles.notices}>
      {isSearching ? (
        <ContactSearchResult
          lookup={lookup}
          matchingContacts={visibleContacts}
          onAdded={finishSearch}
        />
      ) : (
        <StaleDataBanner
          query={contactsQuery}
          offlineMessage="You’re offline. You can still start a capsule."
        />
      )}
    </View>
  );

  return (
    <Screen>
      <LargeHeader
        title="Contacts"
        trailing={
          <IconButton icon={Share} accessibilityLabel="Share your handle" onPress={shareHandle} />
        }
      />
      <View style={styles.search}>
        <HandleSearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder="Add by handle"
          isSearching={lookup.status === 'searching'}
        />
      </View>
      {isSearching || visibleContacts.length > 0 ? (
        <ContactList
          contacts={visibleContacts}
          isBlocked={isBlocked}
          onOpenMenu={openMenu}
          header={notices}
          footer={!isSearching || lookup.status === 'notFound' ? <ShareHandleCard /> : null}
        />
      ) : (
        <ScreenBody isInsideTabs contentStyle={styles.placeholder}>
          {notices}
          {contactsQuery.data ? (
            <EmptyContacts />
          ) : (
            <QueryPlaceholder
              query={contactsQuery}
              subject="Your contacts"
              skeleton={<SkeletonRows count={5} />}
            />
          )}
        </ScreenBody>
      )}
      {menuContact && (
        <ContactMenu
          contact={menuContact}
          isBlocked={isBlocked(menuContact)}
          isVisible={isMenuVisible}
          onClose={() => setIsMenuVisible(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  notices: { paddingVertical: 2 },
  placeholder: { paddingTop: 0 },
});
