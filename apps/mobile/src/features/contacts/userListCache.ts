import type { User } from '@capsule/contract';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

export function sortUsersByName(users: User[]): User[] {
  const collator = new Intl.Collator();
  return [...users].sort((first, second) =>
    collator.compare(first.displayName, second.displayName),
  );
}

/** Invalidation also cancels a request in flight, whose response would predate the change. */
function updateUserList(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateUsers: (users: User[]) => User[],
): void {
  queryClient.setQueryData<User[]>(queryKey, (users) => users && updateUsers(users));
  void queryClient.invalidateQueries({ queryKey });
}

export function addToUserList(queryClient: QueryClient, queryKey: QueryKey, user: User): void {
  updateUserList(queryClient, queryKey, (users) => [
    ...users.filter(({ id }) => id !== user.id),
    user,
  ]);
}

export function removeFromUserList(queryClient: QueryClient, queryKey: QueryKey, user: User): void {
  updateUserList(queryClient, queryKey, (users) => users.filter(({ id }) => id !== user.id));
}
