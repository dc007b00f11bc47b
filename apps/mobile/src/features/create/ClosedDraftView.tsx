import type { ReactElement } from 'react';

import { useCurrentUser } from '../../api/ApiContext';
import { NoticeScreen } from '../../components/NoticeScreen';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getInitial } from '../../formatting/names';
import type { DraftOutcome } from '../drafts/DraftsState';
import { navigateBack, replaceWithCapsule, navigateToLibrary } from '../shell/navigation';

/** Replaces the editor when its draft stops existing while it is open. */
export function ClosedDraftView({ outcome }: { outcome: DraftOutcome }): ReactElement {
  const initial = getInitial(useCurrentUser().displayName);
  const header = <ScreenHeader onClose={navigateBack} />;

  if (outcome.type === 'sealed') {
    const { id, color } = outcome.capsule;
    return (
      <NoticeScreen
        header={header}
        envelope={{ color, status: 'sealed', initial }}
        title="Already sealed"
        message="This capsule has been sealed, so it can no longer be changed."
        action={{ label: 'View capsule', onPress: () => replaceWithCapsule(id) }}
      />
    );
  }
  if (outcome.type === 'deleted_remotely') {
    return (
      <NoticeScreen
        header={header}
        title="Draft deleted"
        message="This draft was deleted on another phone."
        action={{ label: 'Back to Library', variant: 'secondary', onPress: navigateToLibrary }}
      />
    );
  }
  // The route is about to close, or to show the recovered draft.
  return <Screen>{header}</Screen>;
}
