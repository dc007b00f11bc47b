import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import type { LibraryTab } from '../../api/capsuleCache';
import { EmptyState } from '../../components/EmptyState';
import { Envelope } from '../../components/envelope/Envelope';
import { useEnvelopeWidth } from '../../components/envelope/useEnvelopeWidth';

const ENVELOPE_WIDTH = 180;

const CONTENT_BY_TAB = {
  waiting: {
    title: 'Nothing waiting',
    message: 'Start small: what did today sound like? Seal it and hear it again next year.',
    envelope: { color: 'honey', status: 'draft', tiltDegrees: -5 },
  },
  opened: {
    title: 'Nothing opened yet',
    message: 'When a capsule’s day arrives, it moves here, ready for you to open.',
    envelope: { color: 'sky', status: 'open', tiltDegrees: 3 },
  },
  saved: {
    title: 'Nothing saved yet',
    message: 'Tap the star on an opened capsule to keep it here.',
    envelope: { color: 'rose', status: 'sealed', initial: '★', tiltDegrees: 4 },
  },
} as const;

interface EmptyTabProps {
  tab: LibraryTab;
  isLibraryEmpty: boolean;
  onCreate: () => void;
}

export function EmptyTab({ tab, isLibraryEmpty, onCreate }: EmptyTabProps): ReactElement {
  const { title, message, envelope } = CONTENT_BY_TAB[tab];
  const width = useEnvelopeWidth(ENVELOPE_WIDTH);
  const hasCreateAction = isLibraryEmpty || tab === 'waiting';
  return (
    <EmptyState
      illustration={<Envelope {...envelope} width={width} />}
      title={isLibraryEmpty ? 'No capsules yet' : title}
      message={message}
      action={hasCreateAction ? { label: 'Create', icon: Plus, onPress: onCreate } : undefined}
    />
  );
}
