import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/SkeletonRows';

export function CapsuleScreen(_props: { capsuleId: string }): ReactElement {
  return (
    <Screen>
      <SkeletonRows count={3} />
    </Screen>
  );
}
