import type { Capsule } from '@capsule/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';

import { useCurrentUser } from '../../api/ApiContext';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatParticipants, getCreatorInitial } from '../../formatting/names';
import { CANCELLED_LABEL, CapsulePressable } from './CapsulePressable';
import { RowCountdown } from './countdowns';
import { CoverThumbnail } from './CoverThumbnail';
import { EnvelopeRowContent } from './EnvelopeRowContent';
import { isReadyToOpen } from './libraryItems';

function RowAccessory({ capsule }: { capsule: Capsule }): ReactElement | null {
  if (capsule.status === 'cancelled' || capsule.unlockAt === null) return null;
  if (capsule.status === 'sealed') return <RowCountdown unlockAt={capsule.unlockAt} />;
  if (!isReadyToOpen(capsule)) return <Icon icon={ChevronRight} size={18} color="textMuted" />;
  return (
    <Text variant="label" color="accent">
      Ready
    </Text>
  );
}

export const CapsuleRow = memo(function CapsuleRow({
  capsule,
}: {
  capsule: Capsule;
}): ReactElement {
  const viewerId = useCurrentUser().id;
  const isCancelled = capsule.status === 'cancelled';
  return (
    <CapsulePressable capsule={capsule}>
      <EnvelopeRowContent
        color={capsule.color}
        status={isCancelled ? 'cancelled' : 'sealed'}
        initial={getCreatorInitial(capsule)}
        leading={capsule.openedAt === null ? undefined : <CoverThumbnail capsule={capsule} />}
        title={capsule.title}
        subtitle={isCancelled ? CANCELLED_LABEL : formatParticipants(capsule, viewerId)}
        trailing={<RowAccessory capsule={capsule} />}
      />
    </CapsulePressable>
  );
});
