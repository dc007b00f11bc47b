import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { readReplyDraft, useSendReply, writeReplyDraft } from './replyQueries';

interface ReplyDraftState {
  text: string;
  setText: (text: string) => void;
  sendReply: () => void;
  isSending: boolean;
  sendError: Error | null;
}

/** The unsent reply. It survives a failed request, leaving the screen and an app restart. */
export function useReplyDraft(capsuleId: string): ReplyDraftState {
  const { createId } = useServices();
  const queryClient = useQueryClient();
  const sendMutation = useSendReply(capsuleId);
  const [draft, setDraft] = useState(() => readReplyDraft(queryClient, capsuleId));

  function setText(text: string): void {
    const editedDraft = { id: createId(), text };
    setDraft(editedDraft);
    writeReplyDraft(queryClient, capsuleId, editedDraft);
    if (sendMutation.isError) sendMutation.reset();
  }

  function sendReply(): void {
    if (!draft) return;
    sendMutation.mutate(draft, {
      // Text typed during the request has another id, and is kept.
      onSuccess: () => setDraft((current) => (current?.id === draft.id ? null : current)),
    });
  }

  return {
    text: draft?.text ?? '',
    setText,
    sendReply,
    isSending: sendMutation.isPending,
    sendError: sendMutation.error,
  };
}
