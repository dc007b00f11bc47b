import { useToast } from '../../../components/ToastProvider';

/** Returns a function that reports a rejected `LinkingService` call to the user. */
export function useOpenLink(): (request: Promise<void>) => void {
  const { showToast } = useToast();
  return (request) => {
    request.catch(() => showToast('No app on this phone can open that.', { tone: 'error' }));
  };
}
