import type { User } from '@capsule/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { RetryBanner } from '../../../components/RetryBanner';
import { SkeletonRows } from '../../../components/SkeletonRows';

/** The empty, offline, error or loading state of the contact list. */
export function ContactsPlaceholder({
  contactsQuery,
}: {
  contactsQuery: UseQueryResult<User[]>;
}): ReactElement {
  if (contactsQuery.data) {
    return (
      <EmptyState
        icon={UsersRound}
        title="No contacts yet"
        message="Ask a friend for their handle and type it above, or keep this one for yourself."
      />
    );
  }
  if (contactsQuery.isPaused) {
    return (
      <OfflineBanner message="You’re offline. Your contacts will appear when you’re back online." />
    );
  }
  if (contactsQuery.isError) {
    return (
      <RetryBanner
        message="Couldn’t load your contacts."
        onRetry={() => void contactsQuery.refetch()}
      />
    );
  }
  return <SkeletonRows count={4} leading="avatar" />;
}
