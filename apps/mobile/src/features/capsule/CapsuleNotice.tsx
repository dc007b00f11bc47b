import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Envelope } from '../../components/envelope/Envelope';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { navigateToLibrary } from '../shell/navigation';
import { CapsuleHeader } from './CapsuleHeader';
import { useEnvelopeWidth } from './useEnvelopeWidth';

const ENVELOPE_WIDTH = 212;

interface CapsuleNoticeProps {
  title: string;
  message: string;
  onOptionsPress?: () => void;
}

/** The screen of a capsule that will never show content. */
export function CapsuleNotice({
  title,
  message,
  onOptionsPress,
}: CapsuleNoticeProps): ReactElement {
  const envelopeWidth = useEnvelopeWidth(ENVELOPE_WIDTH);
  return (
    <Screen>
      <CapsuleHeader onOptionsPress={onOptionsPress} />
      <ScreenBody
        footer={<Button label="Back to Library" variant="secondary" onPress={navigateToLibrary} />}
      >
        <EmptyState
          title={title}
          message={message}
          illustration={
            <Envelope color="coral" status="cancelled" width={envelopeWidth} tiltDegrees={3} />
          }
        />
      </ScreenBody>
    </Screen>
  );
}
