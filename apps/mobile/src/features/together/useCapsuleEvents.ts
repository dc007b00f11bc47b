import type { Capsule, CapsuleEvent } from '@capsule/contract';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';

import { useApi } from '../../api/ApiContext';
import { capsuleKeys } from '../../api/capsuleCache';
import { restartQuery } from '../../api/restartQuery';
import { useIsOnline } from '../../api/useIsOnline';
import { CapsuleEventStream } from './CapsuleEventStream';
import { removeReply, storeReply } from './replyQueries';

const NO_USER_IDS: string[] = [];

export interface SharedCountdown {
  startedByUserId: string;
  /** In server time. */
  endsAt: string;
}

export interface LiveState {
  /** The members who have this capsule on screen. Empty while the stream is disconnected. */
  presentUserIds: string[];
  countdown: SharedCountdown | null;
  setCountdown: (countdown: SharedCountdown | null) => void;
}

function subscribeToAppFocus(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

/** Applies the capsule's events to the query cache, for as long as its screen is visible. */
export function useCapsuleEvents(capsule: Capsule): LiveState {
  const api = useApi();
  const queryClient = useQueryClient();
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
  const isOnline = useIsOnline();
  const [presentUserIds, setPresentUserIds] = useState(NO_USER_IDS);
  const [countdown, setCountdown] = useState<SharedCountdown | null>(null);

  const capsuleId = capsule.id;
  const hasEvents = !capsule.isPrivate && capsule.status !== 'cancelled';
  const isEnabled = hasEvents && isScreenFocused && isAppFocused && isOnline;

  const handleEvent = useEffectEvent((event: CapsuleEvent) => {
    const refetchCapsule = (): void =>
      void restartQuery(queryClient, capsuleKeys.detail(capsuleId));
    switch (event.type) {
      case 'presence':
        return setPresentUserIds(event.userIds);
      case 'countdown':
        return setCountdown(event);
      case 'status':
        if (event.status !== capsule.status) refetchCapsule();
        return;
      case 'open':
        return refetchCapsule();
      case 'reply':
        return storeReply(queryClient, capsuleId, event.reply);
      case 'reply-deleted':
        return removeReply(queryClient, capsuleId, event.replyId);
    }
  });

  useEffect(() => {
    if (!isEnabled) return;
    const stream = new CapsuleEventStream(api, capsuleId, {
      onConnect: () => {
        void restartQuery(queryClient, capsuleKeys.detail(capsuleId));
        void restartQuery(queryClient, capsuleKeys.replies(capsuleId));
      },
      onEvent: (event) => handleEvent(event),
      onDisconnect: () => setPresentUserIds(NO_USER_IDS),
      // The detail query reports the cause: a cancellation, or lost access.
      onRefusal: () => void restartQuery(queryClient, capsuleKeys.detail(capsuleId)),
    });
    stream.open();
    return () => {
      stream.close();
      setPresentUserIds(NO_USER_IDS);
    };
  }, [api, queryClient, capsuleId, isEnabled]);

  return { presentUserIds, countdown, setCountdown };
}
