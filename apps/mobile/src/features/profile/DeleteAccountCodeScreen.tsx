import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { CodeScreen } from '../auth/CodeScreen';
import { useAccount } from '../session/SessionContext';
import {
  useDeleteAccount,
  useRequestDeletionCode,
  type SharedCapsulesChoice,
} from './accountQueries';

const WARNING_BY_CHOICE: Record<SharedCapsulesChoice, string> = {
  keep: 'Your account will be deleted for good. People keep the capsules you sent them.',
  erase: 'Your account will be deleted for good, along with every capsule you sent.',
};

export function DeleteAccountCodeScreen({
  sharedCapsules,
}: {
  sharedCapsules: SharedCapsulesChoice;
}): ReactElement {
  const { email } = useAccount();
  const requestCode = useRequestDeletionCode();
  const deleteAccount = useDeleteAccount(sharedCapsules);

  return (
    <CodeScreen
      email={email}
      requestCode={requestCode}
      verifyCode={deleteAccount}
      destructiveLabel="Delete my account"
    >
      <Banner icon={TriangleAlert} tone="danger" message={WARNING_BY_CHOICE[sharedCapsules]} />
    </CodeScreen>
  );
}
