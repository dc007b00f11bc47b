import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { capsuleKeys } from '../../api/capsuleCache';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { ModerationSheet } from '../moderation/ModerationSheet';
import { navigateBack } from '../shell/navigation';
import { CapsuleHeader } from './CapsuleHeader';
import { useCapsule } from './capsuleQueries';
import { CapsuleSkeleton } from './CapsuleSkeleton';
import { CapsuleView, type CapsuleViewProps, type ModerationTarget } from './CapsuleView';
import { MissingCapsule } from './MissingCapsule';

interface CapsuleScreenProps {
  capsuleId: string;
}

function CapsuleLoader({
  capsuleId,
  onModerate,
}: CapsuleScreenProps & Pick<CapsuleViewProps, 'onModerate'>): ReactElement {
  const { capsule, isNotFound, query } = useCapsule(capsuleId);
  if (isNotFound) return <MissingCapsule />;
  if (capsule) return <CapsuleView capsule={capsule} onModerate={onModerate} />;
  return (
    <Screen>
      <CapsuleHeader />
      <ScreenBody>
        <QueryPlaceholder query={query} subject="This capsule" skeleton={<CapsuleSkeleton />} />
      </ScreenBody>
    </Screen>
  );
}

export function CapsuleScreen({ capsuleId }: CapsuleScreenProps): ReactElement {
  const queryClient = useQueryClient();
  // The sheet keeps its own copy of the capsule, because leaving or blocking erases the cached one.
  const [target, setTarget] = useState<ModerationTarget>({ user: null });
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function showSheet(selectedTarget: ModerationTarget): void {
    setTarget(selectedTarget);
    setIsSheetVisible(true);
  }

  /** Blocking another recipient hides their replies and opens, and keeps the capsule. */
  function refetchCapsule(): void {
    void queryClient.invalidateQueries({ queryKey: capsuleKeys.capsule(capsuleId) });
  }

  return (
    <>
      <CapsuleLoader key={capsuleId} capsuleId={capsuleId} onModerate={showSheet} />
      <ModerationSheet
        {...target}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onCapsuleHidden={target.capsule ? navigateBack : refetchCapsule}
      />
    </>
  );
}
