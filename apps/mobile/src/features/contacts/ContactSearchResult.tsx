import type { User } from '@capsule/contract';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { describeError } from '../../api/errorMessages';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useToast } from '../../components/ToastProvider';
import { UserRow } from '../../components/UserRow';
import { getFirstName } from '../../formatting/names';
import { SPACING } from '../../theme/metrics';
import { useAddContact } from './contactQueries';
import { HandleLookupMessage } from './HandleLookupMessage';
import type { HandleLookup } from './useHandleLookup';

interface ContactSearchResultProps {
  lookup: HandleLookup;
  /** The saved contacts that match the search text. */
  matchingContacts: User[];
  onAdded: () => void;
}

export function ContactSearchResult({
  lookup,
  matchingContacts,
  onAdded,
}: ContactSearchResultProps): ReactElement | null {
  const addContact = useAddContact();
  const { showToast } = useToast();

  if (lookup.status !== 'found') {
    // Part of a saved contact's name is not a failed search.
    const isPartialMatch =
      matchingContacts.length > 0 && (lookup.status === 'invalid' || lookup.status === 'notFound');
    return isPartialMatch ? null : <HandleLookupMessage lookup={lookup} />;
  }

  const { user } = lookup;
  const firstName = getFirstName(user.displayName);
  if (matchingContacts.some(({ id }) => id === user.id)) {
    return <Banner icon={UserRoundCheck} message={`${firstName} is already in your contacts.`} />;
  }

  function addUser(): void {
    addContact.mutate(user, {
      onSuccess: () => {
        showToast(`${firstName} was added`);
        onAdded();
      },
      onError: (error) => showToast(describeError(error), { tone: 'error' }),
    });
  }

  return (
    <Card style={styles.card}>
      <UserRow
        user={user}
        trailing={
          <Button
            label="Add"
            accessibilityLabel={`Add ${user.displayName}`}
            icon={UserRoundPlus}
            size="small"
            isLoading={addContact.isPending}
            onPress={addUser}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACING.xs, paddingVertical: 2 } });
