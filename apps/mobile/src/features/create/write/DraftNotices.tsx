import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import type { RecoveryReason } from '../../drafts/Draft';
import { useDraftsState, useDraftValue } from '../../drafts/draftHooks';
import { useDraftServices } from '../../drafts/DraftServicesContext';

const MESSAGE_BY_RECOVERY_REASON: Record<RecoveryReason, string> = {
  original_sealed:
    'That capsule was sealed before your latest changes arrived, so they’re kept here as a new draft.',
  original_deleted: 'That draft was deleted on another phone. Your latest changes are kept here.',
  edit_conflict:
    'You changed a draft on two phones at once. This copy has the other phone’s words.',
};

export function DraftNotices({ draftId }: { draftId: string }): ReactElement {
  const { editor } = useDraftServices();
  const recoveryReason = useDraftValue(draftId, (draft) => draft.recoveryReason);
  const isUnsaved = useDraftsState(({ unsavedDraftIds }) => unsavedDraftIds.includes(draftId));
  return (
    <>
      {isUnsaved && (
        <Banner
          icon={CircleAlert}
          tone="danger"
          message="Couldn’t save this draft on your phone. Free up some space, then try again."
          action={{ label: 'Retry', onPress: () => editor.touchDraft(draftId) }}
        />
      )}
      {recoveryReason && (
        <Banner
          icon={Copy}
          message={MESSAGE_BY_RECOVERY_REASON[recoveryReason]}
          action={{ label: 'Got it', onPress: () => editor.dismissRecoveryReason(draftId) }}
        />
      )}
    </>
  );
}
