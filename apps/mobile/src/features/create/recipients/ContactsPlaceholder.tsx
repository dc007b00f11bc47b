import type { User } from '@capsule/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { SkeletonRows } from '../../../components/SkeletonRows';

/** Stands where the contacts would be while there are none to list. */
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
    return <OfflineBanner message="You’re offline. Your contacts will appear when you’re back." />;
  }
  if (contactsQuery.isError) {
    return (
      <Banner
        icon={CircleAlert}
        message="Couldn’t load your contacts."
        action={{ label: 'Retry', onPress: () => void contactsQuery.refetch() }}
      />
    );
  }
  return <SkeletonRows count={4} leading="avatar" />;
}
