import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { Banner } from './Banner';

interface RetryBannerProps {
  message?: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

/** Reports a failed request on a screen that has other content to show. */
export function RetryBanner({
  message = 'Couldn’t refresh just now.',
  onRetry,
  isRetrying,
}: RetryBannerProps): ReactElement {
  return (
    <Banner
      icon={CircleAlert}
      message={message}
      action={{ label: 'Retry', onPress: onRetry, isLoading: isRetrying }}
    />
  );
}
