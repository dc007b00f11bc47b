import type { Capsule, User } from '@capsule/contract';
import type { ReactElement } from 'react';

import { useCurrentUser } from '../../api/ApiContext';
import { useCapsuleEvents } from '../together/useCapsuleEvents';
import { CancelledCapsule } from './CancelledCapsule';
import { MissingCapsule } from './MissingCapsule';
import { SealedCapsule } from './sealed/SealedCapsule';
import { UnlockedCapsule } from './UnlockedCapsule';

export interface ModerationTarget {
  /** Null for a creator who deleted their account. */
  user: User | null;
  /** Present when `user` is its creator. */
  capsule?: Capsule;
}

export interface CapsuleViewProps {
  capsule: Capsule;
  onModerate: (target: ModerationTarget) => void;
}

/** Chooses the view by the server's status alone, never by the time on the phone. */
export function CapsuleView({ capsule, onModerate }: CapsuleViewProps): ReactElement {
  const { status, sealedAt, unlockAt, creator } = capsule;
  const isCreator = useCurrentUser().id === creator?.id;
  const liveState = useCapsuleEvents(capsule);
  const onOptionsPress = isCreator ? undefined : () => onModerate({ user: creator, capsule });
  const viewProps = { capsule, onOptionsPress };

  if (status === 'cancelled') return <CancelledCapsule {...viewProps} />;
  // A draft has no detail screen.
  if (sealedAt === null || unlockAt === null) return <MissingCapsule />;
  if (status === 'unlocked') {
    return (
      <UnlockedCapsule
        {...viewProps}
        sealedAt={sealedAt}
        liveState={liveState}
        onAuthorPress={(user) => onModerate(user.id === creator?.id ? { user, capsule } : { user })}
      />
    );
  }
  return (
    <SealedCapsule
      {...viewProps}
      sealedAt={sealedAt}
      unlockAt={unlockAt}
      presentUserIds={liveState.presentUserIds}
    />
  );
}
