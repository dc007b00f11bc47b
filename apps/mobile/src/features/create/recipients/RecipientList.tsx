import { MAX_RECIPIENT_COUNT, type User } from '@capsule/contract';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../../../components/Divider';
import { SectionLabel } from '../../../components/SectionLabel';
import { Text } from '../../../components/Text';
import { UserRow } from '../../../components/UserRow';
import { SPACING } from '../../../theme/metrics';

/** The list is not virtualized. Contacts past this count are reached by search. */
const MAX_ROW_COUNT = 60;

interface RecipientListProps {
  label: string;
  users: User[];
  recipients: User[];
  onToggle: (user: User) => void;
}

export function includesUser(users: User[], user: User): boolean {
  return users.some(({ id }) => id === user.id);
}

export function RecipientList({
  label,
  users,
  recipients,
  onToggle,
}: RecipientListProps): ReactElement {
  const isFull = recipients.length >= MAX_RECIPIENT_COUNT;
  const visibleUsers = users.filter(
    (user, index) => index < MAX_ROW_COUNT || includesUser(recipients, user),
  );
  const hiddenCount = users.length - visibleUsers.length;
  return (
    <View style={styles.list}>
      <SectionLabel label={label} trailingText={`${recipients.length} of ${MAX_RECIPIENT_COUNT}`} />
      {visibleUsers.map((user, index) => {
        const isChecked = includesUser(recipients, user);
        return (
          <Fragment key={user.id}>
            {index > 0 && <Divider />}
            <UserRow
              user={user}
              isChecked={isChecked}
              disabled={isFull && !isChecked}
              onPress={() => onToggle(user)}
            />
          </Fragment>
        );
      })}
      {hiddenCount > 0 && (
        <Text variant="caption" color="textMuted" align="center" style={styles.list}>
          And {hiddenCount} more. Search by name to find them.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { marginTop: SPACING.xs } });
