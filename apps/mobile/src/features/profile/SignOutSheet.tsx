import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { formatCount } from '../../formatting/units';
import { useUnsentDraftCount } from '../drafts/draftHooks';
import { useAccount, useSessionStore } from '../session/SessionContext';

interface SignOutSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function SignOutSheet({ isVisible, onClose }: SignOutSheetProps): ReactElement {
  const { email } = useAccount();
  const sessionStore = useSessionStore();
  const unsentDraftCount = useUnsentDraftCount();

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      onClose={onClose}
      title="Sign out?"
      message={`Your capsules stay safe in your account. Sign in with ${email} to see them again.`}
      confirmLabel="Yes, sign out"
      cancelLabel="Stay signed in"
      isDestructive={false}
      onConfirm={() => sessionStore.signOut()}
    >
      {unsentDraftCount > 0 && (
        <Banner
          icon={PencilLine}
          message={`You have ${formatCount(unsentDraftCount, 'unsent draft')}. Drafts stay on this phone, hidden until you sign back in.`}
        />
      )}
    </ConfirmationSheet>
  );
}
