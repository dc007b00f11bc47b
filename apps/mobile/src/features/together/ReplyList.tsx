import type { User } from '@capsule/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeError } from '../../api/errorMessages';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RetryBanner } from '../../components/RetryBanner';
import { Skeleton } from '../../components/Skeleton';
import { RADIUS, SPACING } from '../../theme/metrics';
import { ReplyBubble } from './ReplyBubble';
import { useDeleteReply, useReplies } from './replyQueries';

interface ReplyListProps {
  capsuleId: string;
  onAuthorPress: (author: User) => void;
}

export function ReplyList({ capsuleId, onAuthorPress }: ReplyListProps): ReactElement {
  const replies = useReplies(capsuleId);
  const deletion = useDeleteReply(capsuleId);
  const [replyIdToDelete, setReplyIdToDelete] = useState<string | null>(null);
  const closeConfirmation = (): void => setReplyIdToDelete(null);

  function deleteReply(): void {
    if (replyIdToDelete) deletion.mutate(replyIdToDelete, { onSuccess: closeConfirmation });
  }

  return (
    <View style={styles.list}>
      {replies.isLoading && <Skeleton width="70%" height={60} radius={RADIUS.tile} />}
      {replies.data?.map((reply) => (
        <ReplyBubble
          key={reply.id}
          reply={reply}
          onDelete={() => setReplyIdToDelete(reply.id)}
          onAuthorPress={() => onAuthorPress(reply.author)}
        />
      ))}
      {replies.isPaused && <OfflineBanner message="You’re offline. Replies need a connection." />}
      {replies.isError && !replies.isPaused && (
        <RetryBanner
          message="Couldn’t load replies."
          onRetry={() => void replies.refetch()}
          isRetrying={replies.isFetching}
        />
      )}
      <ConfirmationSheet
        isVisible={replyIdToDelete !== null}
        title="Delete this reply?"
        message="It will disappear for everyone. This can’t be undone."
        confirmLabel="Delete"
        cancelLabel="Keep it"
        isLoading={deletion.isPending}
        error={deletion.error && describeError(deletion.error)}
        onConfirm={deleteReply}
        onClose={closeConfirmation}
        onClosed={deletion.reset}
      />
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.md } });
