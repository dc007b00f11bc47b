import type { Capsule, User } from '@capsule/contract';
import Ban from 'lucide-react-native/icons/ban';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Flag from 'lucide-react-native/icons/flag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { getFirstName } from '../../formatting/names';
import { MutationConfirmationSheet } from '../shell/MutationConfirmationSheet';
import { useBlockUser, useLeaveCapsule } from './moderationQueries';
import { ReportSheet } from './ReportSheet';
import { useUnblockAction } from './useUnblockAction';

type ModerationStep = 'leave' | 'block' | 'report';

interface ModerationSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** The user to block or report. Null for a capsule whose creator deleted their account. */
  user: User | null;
  isBlocked?: boolean;
  /** A capsule that `user` sent to the current user. Adds the action to leave it. */
  capsule?: Capsule;
  /** The caller's own actions, listed first. */
  leadingActions?: SheetAction[];
  /** Called after a leave or a block, when `capsule` is no longer accessible. */
  onCapsuleHidden?: () => void;
}

/** The action menu of a user or a received capsule, with the sheet that each action opens. */
export function ModerationSheet({
  isVisible,
  onClose,
  user,
  isBlocked = false,
  capsule,
  leadingActions = [],
  onCapsuleHidden,
}: ModerationSheetProps): ReactElement {
  const [step, setStep] = useState<ModerationStep | null>(null);
  const leaveCapsule = useLeaveCapsule();
  const blockUser = useBlockUser();
  const { unblockUser } = useUnblockAction();
  const closeStep = (): void => setStep(null);

  function listUserActions(target: User): SheetAction[] {
    const name = getFirstName(target.displayName);
    return [
      { label: `Report ${name}`, icon: Flag, onPress: () => setStep('report') },
      isBlocked
        ? { label: `Unblock ${name}`, icon: Undo2, onPress: () => unblockUser(target) }
        : {
            label: `Block ${name}`,
            icon: Ban,
            isDestructive: true,
            onPress: () => setStep('block'),
          },
    ];
  }

  const capsuleActions: SheetAction[] = [
    { label: 'Leave capsule', icon: DoorOpen, onPress: () => setStep('leave') },
  ];
  const firstName = user ? getFirstName(user.displayName) : '';

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        onClose={onClose}
        title={capsule?.title ?? user?.displayName}
        actions={[
          ...leadingActions,
          ...(capsule ? capsuleActions : []),
          ...(user ? listUserActions(user) : []),
        ]}
      />
      {capsule && (
        <MutationConfirmationSheet
          isVisible={step === 'leave'}
          onClose={closeStep}
          title="Leave this capsule?"
          message="It will leave your Library and you’ll never be able to open it again. This can’t be undone."
          confirmLabel="Leave for good"
          cancelLabel="Stay"
          mutation={leaveCapsule}
          variables={capsule}
          successMessage="You left the capsule"
          onSuccess={onCapsuleHidden}
        />
      )}
      {user && (
        <>
          <MutationConfirmationSheet
            isVisible={step === 'block'}
            onClose={closeStep}
            title={`Block ${firstName}?`}
            message={`You won’t see capsules or replies from ${firstName}, who won’t be told. Unblock them in Profile to get their capsules back.`}
            confirmLabel="Block"
            mutation={blockUser}
            variables={user}
            successMessage={`${firstName} is blocked`}
            onSuccess={onCapsuleHidden}
          />
          <ReportSheet
            key={user.id}
            isVisible={step === 'report'}
            onClose={closeStep}
            user={user}
            capsuleId={capsule?.id}
          />
        </>
      )}
    </>
  );
}
