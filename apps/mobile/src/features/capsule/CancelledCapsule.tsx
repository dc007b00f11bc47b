import type { Capsule } from '@capsule/contract';
import type { ReactElement } from 'react';

import { useCurrentUser } from '../../api/ApiContext';
import { useFormatter } from '../../formatting/useFormatter';
import { CapsuleNotice } from './CapsuleNotice';
import { formatCreatorSubject } from './members';

interface CancelledCapsuleProps {
  capsule: Capsule;
  onOptionsPress?: () => void;
}

export function CancelledCapsule({ capsule, onOptionsPress }: CancelledCapsuleProps): ReactElement {
  const creatorName = formatCreatorSubject(capsule, useCurrentUser().id);
  const date = useFormatter().formatDate(capsule.cancelledAt ?? capsule.updatedAt);
  const nonBreakingDate = date.replaceAll(' ', '\u00A0');
  return (
    <CapsuleNotice
      title="Cancelled by creator"
      message={`${creatorName} cancelled “${capsule.title}” on ${nonBreakingDate}. It won’t open.`}
      onOptionsPress={onOptionsPress}
    />
  );
}
