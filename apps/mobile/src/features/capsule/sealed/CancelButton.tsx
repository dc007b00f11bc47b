import type { Capsule } from '@capsule/contract';
import { useState, type ReactElement } from 'react';

import { useCurrentUser } from '../../../api/ApiContext';
import { describeError } from '../../../api/errorMessages';
import { Button } from '../../../components/Button';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { useCancelCapsule } from '../capsuleQueries';
import { formatSubject } from '../members';

export function CancelButton({ capsule }: { capsule: Capsule }): ReactElement {
  const viewerId = useCurrentUser().id;
  const cancellation = useCancelCapsule(capsule.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const audience = formatSubject(capsule.recipients, viewerId) || 'You';

  return (
    <>
      <Button label="Cancel capsule" variant="plainDanger" onPress={() => setIsConfirming(true)} />
      <ConfirmationSheet
        isVisible={isConfirming}
        title="Cancel this capsule?"
        message={`${audience} will never see it, and everything inside will be deleted. This can’t be undone.`}
        confirmLabel="Yes, cancel capsule"
        cancelLabel="Keep it sealed"
        isLoading={cancellation.isPending}
        error={cancellation.error && describeError(cancellation.error)}
        onConfirm={() => cancellation.mutate()}
        onClose={() => setIsConfirming(false)}
        onClosed={cancellation.reset}
      />
    </>
  );
}
