import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CreateScreen } from '../../features/create/CreateScreen';

export default function CreateRoute(): ReactElement {
  const { draftId } = useLocalSearchParams<{ draftId?: string }>();
  return <CreateScreen draftId={draftId} />;
}
