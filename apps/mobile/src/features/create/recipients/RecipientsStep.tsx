import { MAX_RECIPIENT_COUNT, type User } from '@capsule/contract';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../components/Banner';
import { KeyboardScreenBody } from '../../../components/KeyboardScreenBody';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/metrics';
import { useContacts } from '../../contacts/contactQueries';
import { filterContacts } from '../../contacts/filterContacts';
import { HandleLookupMessage } from '../../contacts/HandleLookupMessage';
import { HandleSearchField } from '../../contacts/HandleSearchField';
import { useHandleLookup } from '../../contacts/useHandleLookup';
import { StepHeader } from '../StepHeader';
import type { StepProps } from '../steps';
import { useContentField } from '../useContentField';
import { ContactsPlaceholder } from './ContactsPlaceholder';
import { JustMeOption } from './JustMeOption';
import { includesUser, RecipientList } from './RecipientList';

const LIMIT_MESSAGE = `A capsule can go to ${MAX_RECIPIENT_COUNT} people. Remove someone to add another.`;

/** Keeps the first occurrence of each user. */
function removeDuplicates(users: User[]): User[] {
  return [...new Map(users.map((user) => [user.id, user])).values()];
}

export function RecipientsStep({ draftId, onShowStep }: StepProps): ReactElement {
  const [recipients, setRecipients] = useContentField(draftId, 'recipients');
  const [searchText, setSearchText] = useState('');
  // The initial recipients and those chosen by search come first, and stay when unchecked.
  const [pinnedUsers, setPinnedUsers] = useState(recipients);
  const contactsQuery = useContacts();
  const lookup = useHandleLookup(searchText);

  const contacts = contactsQuery.data ?? [];
  const knownUsers = removeDuplicates([...pinnedUsers, ...contacts, ...recipients]);
  const foundUsers = lookup.status === 'found' ? [lookup.user] : [];
  const listedUsers = removeDuplicates([...foundUsers, ...filterContacts(knownUsers, searchText)]);
  const isSearchActive = searchText.trim() !== '';
  const hasOnlyContacts = listedUsers.every((user) => includesUser(contacts, user));

  function toggleRecipient(user: User): void {
    if (includesUser(recipients, user)) {
      setRecipients(recipients.filter(({ id }) => id !== user.id));
      return;
    }
    setRecipients([...recipients, user]);
    if (!isSearchActive) return;
    setPinnedUsers([user, ...pinnedUsers]);
    setSearchText('');
  }

  return (
    <>
      <StepHeader
        step="recipients"
        onBack={() => onShowStep('write')}
        onNext={() => onShowStep('date')}
      />
      <KeyboardScreenBody
        contentStyle={styles.content}
        footer={
          recipients.length >= MAX_RECIPIENT_COUNT && <Banner icon={Info} message={LIMIT_MESSAGE} />
        }
      >
        <Text variant="title">Who is it for?</Text>
        <JustMeOption isSelected={recipients.length === 0} onSelect={() => setRecipients([])} />
        <HandleSearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder="Find by handle"
          isSearching={lookup.status === 'searching'}
        />
        {listedUsers.length === 0 && <HandleLookupMessage lookup={lookup} />}
        {listedUsers.length > 0 && (
          <RecipientList
            label={hasOnlyContacts ? 'Contacts' : 'People'}
            users={listedUsers}
            recipients={recipients}
            onToggle={toggleRecipient}
          />
        )}
        {!isSearchActive && (!contactsQuery.data || knownUsers.length === 0) && (
          <ContactsPlaceholder contactsQuery={contactsQuery} />
        )}
      </KeyboardScreenBody>
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
