import type { CapsuleColor } from '@capsule/contract';
import type { ImageSource } from 'expo-image';
import { useState } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { toMediaItem } from '../../attachments/editor/list/toMediaItem';
import { isMediaAttachment } from '../../drafts/DraftAttachment';
import { useDraftAttachments } from '../../uploads/attachmentHooks';
import { useContentField } from '../useContentField';

interface EnvelopeSnapshot {
  color: CapsuleColor;
  photos: ImageSource[];
  unlockAt: string | null;
}

/** Keeps the values of the first render, because the draft is deleted before the animation. */
export function useEnvelopeSnapshot(draftId: string): EnvelopeSnapshot {
  const { files } = useServices();
  const [color] = useContentField(draftId, 'color');
  const [unlockAt] = useContentField(draftId, 'unlockAt');
  const attachments = useDraftAttachments(draftId);
  const [snapshot] = useState(() => {
    const photos = attachments
      .filter(isMediaAttachment)
      .map((attachment) => toMediaItem(files, attachment).thumbnailUrl)
      .filter((uri) => uri !== null)
      .map((uri) => ({ uri }));
    return { color, photos, unlockAt };
  });
  return snapshot;
}
