import type { Capsule, User } from '@capsule/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { UserRow } from '../../components/UserRow';
import { useFormatter } from '../../formatting/useFormatter';
import { findOpenTime, listMembers } from './members';
import { useStartOfDay } from './useStartOfDay';

interface MembersSheetProps {
  capsule: Capsule;
  isVisible: boolean;
  onClose: () => void;
}

export function MembersSheet({ capsule, isVisible, onClose }: MembersSheetProps): ReactElement {
  const { formatTimestamp } = useFormatter();
  const todayMs = useStartOfDay();

  function getSubtitle({ id, handle }: User): string {
    if (capsule.status !== 'unlocked') {
      return id === capsule.creator?.id ? `@${handle} · Sealed it` : `@${handle}`;
    }
    const openedAt = findOpenTime(capsule, id);
    const status = openedAt ? `Opened ${formatTimestamp(openedAt, todayMs)}` : 'Not opened yet';
    return `@${handle} · ${status}`;
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="People in this capsule"
      onClose={onClose}
      footer={<Button label="Done" variant="secondary" onPress={onClose} />}
    >
      <View>
        {listMembers(capsule).map((member) => (
          <UserRow key={member.id} user={member} subtitle={getSubtitle(member)} />
        ))}
      </View>
    </Sheet>
  );
}
