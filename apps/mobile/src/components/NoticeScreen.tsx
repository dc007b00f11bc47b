import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { Button, type ButtonProps } from './Button';
import { EmptyState } from './EmptyState';
import { Envelope } from './envelope/Envelope';
import { useEnvelopeWidth } from './envelope/useEnvelopeWidth';
import { Screen } from './Screen';
import { ScreenBody } from './ScreenBody';

const ENVELOPE_WIDTH = 212;
// A cancelled envelope is gray whatever its color.
const GRAY_ENVELOPE = { color: 'coral', status: 'cancelled' } as const;

interface NoticeScreenProps {
  header?: ReactNode;
  title: string;
  message: string;
  action: Pick<ButtonProps, 'label' | 'icon' | 'variant' | 'onPress'>;
  /** Replaces the gray envelope, and tints the screen. */
  envelope?: Pick<ComponentProps<typeof Envelope>, 'color' | 'status' | 'initial'>;
}

/** A screen that explains why it has no content, and offers one action. */
export function NoticeScreen({
  header,
  title,
  message,
  action,
  envelope,
}: NoticeScreenProps): ReactElement {
  const envelopeWidth = useEnvelopeWidth(ENVELOPE_WIDTH);

  return (
    <Screen capsuleColor={envelope?.color}>
      {header}
      <ScreenBody footer={<Button {...action} />}>
        <EmptyState
          title={title}
          message={message}
          illustration={
            <Envelope {...(envelope ?? GRAY_ENVELOPE)} width={envelopeWidth} tiltDegrees={3} />
          }
        />
      </ScreenBody>
    </Screen>
  );
}
