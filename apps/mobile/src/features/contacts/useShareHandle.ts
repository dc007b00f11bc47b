import { useMutation } from '@tanstack/react-query';

import { useCurrentUser } from '../../api/ApiContext';
import { describeError } from '../../api/errorMessages';
import { useToast } from '../../components/ToastProvider';
import { useServices } from '../../services/ServicesContext';

export function useShareHandle(): () => void {
  const { handle } = useCurrentUser();
  const { sharing } = useServices();
  const { showToast } = useToast();
  const { mutate } = useMutation({
    mutationFn: () => sharing.shareText(`Send me a time capsule! My handle is @${handle}`),
    onError: (error) => showToast(describeError(error), { tone: 'error' }),
  });
  return () => mutate();
}
