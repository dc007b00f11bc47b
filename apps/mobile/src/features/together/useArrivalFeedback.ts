import type { User } from '@capsule/contract';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useCurrentUser } from '../../api/ApiContext';
import { formatUserNames } from '../../formatting/names';
import { useServices } from '../../services/ServicesContext';

/** Plays one haptic and makes one announcement whenever `presentUsers` gains members. */
export function useArrivalFeedback(presentUsers: User[]): void {
  const { haptics } = useServices();
  const viewerId = useCurrentUser().id;
  const previousUsers = useRef<User[]>([]);

  useEffect(() => {
    const arrivedUsers = presentUsers.filter(
      (user) => !previousUsers.current.some(({ id }) => id === user.id),
    );
    previousUsers.current = presentUsers;
    if (arrivedUsers.length === 0) return;
    haptics.play('light');
    AccessibilityInfo.announceForAccessibility(
      `${formatUserNames(arrivedUsers, viewerId)} ${arrivedUsers.length === 1 ? 'is' : 'are'} here`,
    );
  }, [presentUsers, haptics, viewerId]);
}
