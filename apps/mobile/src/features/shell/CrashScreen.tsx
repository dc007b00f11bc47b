import type { ErrorBoundaryProps } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, type ReactElement } from 'react';

import { NoticeScreen } from '../../components/NoticeScreen';
import { useServices } from '../../services/ServicesContext';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { errorReporter } = useServices();
  useEffect(() => errorReporter.reportError(error), [errorReporter, error]);

  return (
    <NoticeScreen
      title="Something went wrong"
      message="The app hit a problem. Your capsules and drafts are safe."
      action={{ label: 'Try again', icon: RotateCw, onPress: () => void retry() }}
    />
  );
}
