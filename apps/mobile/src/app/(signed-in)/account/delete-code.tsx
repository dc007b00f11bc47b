import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DeleteAccountCodeScreen } from '../../../features/profile/DeleteAccountCodeScreen';

export default function DeleteAccountCodeRoute(): ReactElement {
  const { sharedCapsules } = useLocalSearchParams();
  if (sharedCapsules !== 'keep' && sharedCapsules !== 'erase') {
    return <Redirect href="/account/delete" />;
  }
  return <DeleteAccountCodeScreen sharedCapsules={sharedCapsules} />;
}
