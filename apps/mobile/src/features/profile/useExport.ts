import { ExportResponse } from '@capsule/contract';
import { useMutation } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { describeError } from '../../api/errorMessages';
import { useToast } from '../../components/ToastProvider';
import { useServices } from '../../services/ServicesContext';

interface ExportController {
  /** Without `capsuleId`, exports every unlocked capsule. */
  startExport: (capsuleId?: string) => void;
  isExporting: boolean;
}

/** The system browser downloads the archive, so it continues while the app is suspended. */
export function useExport(): ExportController {
  const api = useApi();
  const { linking } = useServices();
  const { showToast } = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: async (request: { capsuleId?: string }) => {
      const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
      const { url } = await api.requestJson('POST', '/me/export', ExportResponse, {
        json: { ...request, timeZone },
      });
      await linking.openUrl(url);
    },
    onError: (error) => showToast(describeError(error), { tone: 'error' }),
  });
  return { startExport: (capsuleId) => mutate({ capsuleId }), isExporting: isPending };
}
