import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CapsuleScreen } from '../../../features/capsule/CapsuleScreen';

export default function CapsuleRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  // A notification tap can change `id` on a mounted route.
  return <CapsuleScreen key={id} capsuleId={id} />;
}
