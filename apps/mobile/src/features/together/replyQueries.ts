import { RepliesResponse, ReplyResponse, type Reply } from '@capsule/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { type } from 'arktype';

import { useApi } from '../../api/ApiContext';
import { capsuleKeys } from '../../api/capsuleCache';
import { restartQuery, restartRunningQuery } from '../../api/restartQuery';

/** `id` identifies this exact text, so sending it again after a lost response adds no copy. */
export const ReplyDraft = type({ id: 'string', text: 'string' });
export type ReplyDraft = typeof ReplyDraft.infer;

/** The draft lives under the capsule's key, so it is persisted and erased with its content. */
export function getReplyDraftKey(capsuleId: string): string[] {
  return [...capsuleKeys.capsule(capsuleId), 'replyDraft'];
}

export function readReplyDraft(queryClient: QueryClient, capsuleId: string): ReplyDraft | null {
  return queryClient.getQueryData<ReplyDraft | null>(getReplyDraftKey(capsuleId)) ?? null;
}

export function writeReplyDraft(
  queryClient: QueryClient,
  capsuleId: string,
  draft: ReplyDraft | null,
): void {
  queryClient.setQueryData(getReplyDraftKey(capsuleId), draft);
}

function updateReplies(
  queryClient: QueryClient,
  capsuleId: string,
  update: (replies: Reply[]) => Reply[],
): void {
  const queryKey = capsuleKeys.replies(capsuleId);
  const replies = queryClient.setQueryData<Reply[]>(queryKey, (cached) => cached && update(cached));
  if (replies) restartRunningQuery(queryClient, queryKey);
  else void restartQuery(queryClient, queryKey);
}

/** Idempotent: the author receives a reply both as a response and as an event. */
export function storeReply(queryClient: QueryClient, capsuleId: string, reply: Reply): void {
  updateReplies(queryClient, capsuleId, (replies) =>
    replies.some(({ id }) => id === reply.id)
      ? replies
      : [...replies, reply].sort(
          (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
        ),
  );
}

export function removeReply(queryClient: QueryClient, capsuleId: string, replyId: string): void {
  updateReplies(queryClient, capsuleId, (replies) => replies.filter(({ id }) => id !== replyId));
}

export function useReplies(capsuleId: string): UseQueryResult<Reply[]> {
  const api = useApi();
  return useQuery({
    queryKey: capsuleKeys.replies(capsuleId),
    queryFn: async ({ signal }) => {
      const path = `/capsules/${capsuleId}/replies`;
      return (await api.requestJson('GET', path, RepliesResponse, { signal })).replies;
    },
    staleTime: 0,
  });
}

/** Online only. */
export function useSendReply(capsuleId: string): UseMutationResult<Reply, Error, ReplyDraft> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ id, text }) => {
      const path = `/capsules/${capsuleId}/replies/${id}`;
      return (await api.requestJson('PUT', path, ReplyResponse, { json: { text } })).reply;
    },
    onSuccess: (reply) => {
      storeReply(queryClient, capsuleId, reply);
      const isDraftSent = readReplyDraft(queryClient, capsuleId)?.id === reply.id;
      if (isDraftSent) writeReplyDraft(queryClient, capsuleId, null);
    },
  });
}

/** Online only. The variable is the id of the reply. */
export function useDeleteReply(capsuleId: string): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (replyId) => api.request('DELETE', `/capsules/${capsuleId}/replies/${replyId}`),
    onSuccess: (_response, replyId) => removeReply(queryClient, capsuleId, replyId),
  });
}
