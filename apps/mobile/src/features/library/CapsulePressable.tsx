import type { Capsule } from '@capsule/contract';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useCurrentUser } from '../../api/ApiContext';
import { PressableScale } from '../../components/PressableScale';
import type { Formatter } from '../../formatting/createFormatter';
import { formatParticipants } from '../../formatting/names';
import { useFormatter } from '../../formatting/useFormatter';
import { isReadyToOpen } from './libraryItems';

export const CANCELLED_LABEL = 'Cancelled by creator';

/** Uses the unlock time rather than a countdown, so that the label never changes with the clock. */
function describeStatus(capsule: Capsule, formatter: Formatter): string {
  if (capsule.status === 'cancelled') return CANCELLED_LABEL;
  if (capsule.status === 'sealed' && capsule.unlockAt !== null) {
    return `Opens ${formatter.formatFullDateTime(capsule.unlockAt)}`;
  }
  if (isReadyToOpen(capsule)) return 'Ready to open';
  return capsule.saved ? 'Opened and saved' : 'Opened';
}

interface CapsulePressableProps {
  capsule: Capsule;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One labelled control that navigates to the capsule's detail screen. */
export function CapsulePressable({
  capsule,
  style,
  children,
}: CapsulePressableProps): ReactElement {
  const participants = formatParticipants(capsule, useCurrentUser().id);
  const status = describeStatus(capsule, useFormatter());
  return (
    <PressableScale
      accessibilityLabel={`${capsule.title}. ${participants}. ${status}`}
      onPress={() => router.navigate(`/capsule/${capsule.id}`)}
      pressedScale={0.985}
      style={style}
    >
      {children}
    </PressableScale>
  );
}
