import type { ReactElement } from 'react';

import { useCurrentUser } from '../../api/ApiContext';
import { EmptyState } from '../../components/EmptyState';
import { Envelope } from '../../components/envelope/Envelope';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getInitial } from '../../formatting/names';
import type { DraftOutcome } from '../drafts/DraftsState';
import { navigateBack, replaceWithCapsule, navigateToLibrary } from '../shell/navigation';

const ENVELOPE_WIDTH = 210;

/** Replaces the editor when its draft stops existing while it is open. */
export function ClosedDraftView({ outcome }: { outcome: DraftOutcome }): ReactElement {
  const initial = getInitial(useCurrentUser().displayName);
  const capsule = outcome.type === 'sealed' ? outcome.capsule : undefined;
  return (
    <Screen capsuleColor={capsule?.color}>
      <ScreenHeader onClose={navigateBack} />
      <ScreenBody>
        {capsule && (
          <EmptyState
            illustration={
              <Envelope
                color={capsule.color}
                status="sealed"
                initial={initial}
                width={ENVELOPE_WIDTH}
                tiltDegrees={-3}
              />
            }
            title="Already sealed"
            message="This capsule has been sealed, so it can’t be changed any more."
            action={{ label: 'View capsule', onPress: () => replaceWithCapsule(capsule.id) }}
          />
        )}
        {outcome.type === 'deleted_remotely' && (
          <EmptyState
            illustration={
              <Envelope color="honey" status="cancelled" width={ENVELOPE_WIDTH} tiltDegrees={3} />
            }
            title="Draft deleted"
            message="This draft was deleted on another phone."
            action={{ label: 'Back to Library', variant: 'secondary', onPress: navigateToLibrary }}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
