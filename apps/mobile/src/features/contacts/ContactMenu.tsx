import type { User } from '@capsule/contract';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useState, type ReactElement } from 'react';

import { getFirstName } from '../../formatting/names';
import { ModerationSheet } from '../moderation/ModerationSheet';
import { MutationConfirmationSheet } from '../shell/MutationConfirmationSheet';
import { useRemoveContact } from './contactQueries';

interface ContactMenuProps {
  contact: User;
  isBlocked: boolean;
  isVisible: boolean;
  onClose: () => void;
}

export function ContactMenu({
  contact,
  isBlocked,
  isVisible,
  onClose,
}: ContactMenuProps): ReactElement {
  const removeContact = useRemoveContact();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const firstName = getFirstName(contact.displayName);

  return (
    <>
      <ModerationSheet
        isVisible={isVisible}
        onClose={onClose}
        user={contact}
        isBlocked={isBlocked}
        leadingActions={[
          {
            label: 'Remove from contacts',
            icon: UserRoundMinus,
            onPress: () => setIsConfirmingRemoval(true),
          },
        ]}
      />
      <MutationConfirmationSheet
        isVisible={isConfirmingRemoval}
        onClose={() => setIsConfirmingRemoval(false)}
        title={`Remove ${firstName}?`}
        message={`The capsules you share stay as they are. You can add @${contact.handle} again any time.`}
        confirmLabel="Remove"
        cancelLabel="Keep"
        mutation={removeContact}
        variables={contact}
        successMessage={`${firstName} was removed`}
      />
    </>
  );
}
