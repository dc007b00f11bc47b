import type { Capsule, User } from '@capsule/contract';

import { listMembers } from '../capsule/members';

/** Opens within this interval of the first one in a group count as simultaneous. */
const GROUP_INTERVAL_MS = 60_000;

export interface OpenGroup {
  openedAt: string;
  users: User[];
}

/** Groups the members who opened the capsule at the same time, earliest first. */
export function groupOpens(capsule: Capsule): OpenGroup[] {
  const members = listMembers(capsule);
  const groups: OpenGroup[] = [];
  for (const { userId, openedAt } of capsule.opens) {
    const user = members.find(({ id }) => id === userId);
    if (!user) continue;
    const group = groups.at(-1);
    if (group && Date.parse(openedAt) - Date.parse(group.openedAt) <= GROUP_INTERVAL_MS) {
      group.users.push(user);
    } else {
      groups.push({ openedAt, users: [user] });
    }
  }
  return groups;
}
