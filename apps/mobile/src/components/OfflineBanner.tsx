import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Banner } from './Banner';

export function OfflineBanner({
  message = 'You’re offline. Drafts are saved on this phone.',
}: {
  message?: string;
}): ReactElement {
  return <Banner icon={CloudOff} message={message} />;
}
