import { useServices } from '../../../services/ServicesContext';
import type { PickedFile, PickedMedia, PickResult } from '../../../services/pickers';
import { useAttachmentActions } from '../../uploads/attachmentHooks';
import {
  getRejectionNotice,
  PERMISSION_NOTICES,
  PICKER_FAILURE_NOTICE,
  type Notice,
} from './notices';

export interface MediaPickers {
  pickFromLibrary: (maxCount: number) => void;
  captureWithCamera: (kind: PickedMedia['kind']) => void;
  pickDocuments: () => void;
}

/** Adds what the system pickers return to a draft, and reports whatever was not added. */
export function useMediaPickers(draftId: string, onNotice: (notice: Notice) => void): MediaPickers {
  const { mediaPicker, documentPicker, errorReporter } = useServices();
  const { addMedia } = useAttachmentActions(draftId);

  async function addSelection(result: PickResult<PickedFile | PickedMedia>): Promise<void> {
    if (result.status === 'denied') onNotice(PERMISSION_NOTICES[result.permission]);
    if (result.status !== 'picked') return;
    const items = result.items.map((item) => ({ kind: 'file' as const, ...item }));
    const notice = getRejectionNotice(await addMedia(items), items.length);
    if (notice) onNotice(notice);
  }

  function handleSelection(selection: Promise<PickResult<PickedFile | PickedMedia>>): void {
    selection.then(addSelection).catch((error: unknown) => {
      errorReporter.reportError(error);
      onNotice(PICKER_FAILURE_NOTICE);
    });
  }

  return {
    pickFromLibrary: (maxCount) => handleSelection(mediaPicker.pickFromLibrary(maxCount)),
    captureWithCamera: (kind) => handleSelection(mediaPicker.captureWithCamera(kind)),
    pickDocuments: () => handleSelection(documentPicker.pickDocuments()),
  };
}
