import type { LocationMeta, MetaAttachment } from '@capsule/contract';

import { MESSAGE_BY_ERROR_CODE } from '../../../api/errorMessages';
import { useToast } from '../../../components/ToastProvider';
import type { DraftMetaAttachment } from '../../drafts/DraftAttachment';
import { useAttachmentActions, useDraftAttachments } from '../../uploads/attachmentHooks';

export type MetaKind = MetaAttachment['kind'];

type AttachmentsByKind = {
  [Kind in MetaKind]: Extract<DraftMetaAttachment, { kind: Kind }> | undefined;
};

export interface MetaAttachments extends AttachmentsByKind {
  saveAttachment: (attachment: MetaAttachment) => void;
  removeAttachment: (attachment: DraftMetaAttachment) => void;
}

/** Edits a draft's location, music and weather. Weather never outlives the position it is for. */
export function useMetaAttachments(draftId: string): MetaAttachments {
  const attachments = useDraftAttachments(draftId);
  const actions = useAttachmentActions(draftId);
  const { showToast } = useToast();
  const weather = attachments.find((attachment) => attachment.kind === 'weather');

  function removeStaleWeather(location: LocationMeta | null): void {
    if (!weather) return;
    if (weather.meta.lat === location?.lat && weather.meta.lng === location.lng) return;
    actions.removeAttachment(weather.id);
    showToast('Weather removed along with its place');
  }

  return {
    location: attachments.find((attachment) => attachment.kind === 'location'),
    music: attachments.find((attachment) => attachment.kind === 'music'),
    weather,
    saveAttachment: (attachment) => {
      const errorCode = actions.setMetaAttachment(attachment);
      if (errorCode) showToast(MESSAGE_BY_ERROR_CODE[errorCode], { tone: 'error' });
      else if (attachment.kind === 'location') removeStaleWeather(attachment.meta);
    },
    removeAttachment: (attachment) => {
      actions.removeAttachment(attachment.id);
      if (attachment.kind === 'location') removeStaleWeather(null);
    },
  };
}
