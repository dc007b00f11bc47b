import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Envelope } from '../../components/envelope/Envelope';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';

interface FallbackScreenProps {
  title: string;
  message: string;
  action: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
}

export function FallbackScreen({ title, message, action }: FallbackScreenProps): ReactElement {
  return (
    <Screen>
      <ScreenBody footer={<Button {...action} />}>
        <EmptyState
          illustration={<Envelope color="honey" status="cancelled" width={200} tiltDegrees={-5} />}
          title={title}
          message={message}
        />
      </ScreenBody>
    </Screen>
  );
}
