import type { ReactElement } from 'react';

import { CapsuleNotice } from './CapsuleNotice';

export function MissingCapsule(): ReactElement {
  return (
    <CapsuleNotice
      title="This capsule isn’t here"
      message="It may have been deleted, or sent to a different account."
    />
  );
}
