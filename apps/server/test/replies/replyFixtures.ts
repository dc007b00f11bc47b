import { randomUUID } from 'node:crypto';

import type { TestUser } from '../support/factories.ts';

export function putReply(user: TestUser, capsulePath: string, text: string, id = randomUUID()) {
  return user.put(`${capsulePath}/replies/${id}`, { text });
}

export async function listReplyTexts(user: TestUser, capsulePath: string) {
  const { replies } = await user.requestOrThrow('GET', `${capsulePath}/replies`);
  return replies.map(({ text }) => text);
}
