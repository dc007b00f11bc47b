import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({
  title = 'That didn’t load',
  message,
  onRetry,
  isRetrying,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={CloudAlert}
      title={title}
      message={message}
      action={{ label: 'Try again', icon: RotateCw, onPress: onRetry, isLoading: isRetrying }}
    />
  );
}
