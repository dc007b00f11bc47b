import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ConfirmationSheet } from '../../../../components/ConfirmationSheet';
import { IconButton } from '../../../../components/IconButton';
import { useServices } from '../../../../services/ServicesContext';
import type { DraftMediaAttachment } from '../../../drafts/DraftAttachment';
import { useAttachmentActions } from '../../../uploads/attachmentHooks';
import { FileCard } from '../../cards/FileCard';
import { getFileName } from '../../media/fileNames';
import { VoicePlayer } from '../../playback/VoicePlayer';
import { toMediaItem } from './toMediaItem';
import { UploadStatusLine } from './UploadStatusLine';

interface DraftCardProps {
  draftId: string;
  /** A voice note or a file. */
  attachment: DraftMediaAttachment;
}

/** Removing a voice note needs confirmation, because the draft holds its only copy. */
export function DraftCard({ draftId, attachment }: DraftCardProps): ReactElement {
  const item = toMediaItem(useServices().files, attachment);
  const { retryUpload, removeAttachment } = useAttachmentActions(draftId);
  const [removal, setRemoval] = useState<'requested' | 'confirmed' | null>(null);
  const isVoiceNote = item.kind === 'audio';
  const name = isVoiceNote ? 'voice note' : getFileName(item);

  const cardProps = {
    item,
    trailing: (
      <IconButton
        icon={X}
        variant="plain"
        size={32}
        accessibilityLabel={`Remove ${name}`}
        onPress={() => (isVoiceNote ? setRemoval('requested') : removeAttachment(item.id))}
        style={styles.removeButton}
      />
    ),
    footer: (
      <UploadStatusLine attachment={attachment} name={name} onRetry={() => retryUpload(item.id)} />
    ),
  };

  if (!isVoiceNote) return <FileCard {...cardProps} />;
  return (
    <>
      <VoicePlayer {...cardProps} />
      <ConfirmationSheet
        isVisible={removal === 'requested'}
        title="Remove this voice note?"
        message="It isn’t saved anywhere else, so it can’t be brought back."
        confirmLabel="Remove"
        cancelLabel="Keep it"
        onConfirm={() => setRemoval('confirmed')}
        onClose={() => setRemoval(null)}
        onClosed={() => removal === 'confirmed' && removeAttachment(item.id)}
      />
    </>
  );
}

const styles = StyleSheet.create({ removeButton: { marginEnd: -10 } });
