import { randomUUID } from 'node:crypto';

import type { SignInResponse } from '@capsule/contract';

import type { Dependencies } from '../dependencies.ts';
import type { Session } from '../http/environment.ts';
import { findAccountByEmail, insertUser } from '../users/userRepository.ts';
import { redeemCode } from './codeService.ts';
import { deleteOtherSessions, deleteSession, insertSession } from './sessionRepository.ts';

/** Creates the account on its first sign-in. */
export async function signIn(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'settings' | 'sessionTokens'>,
  email: string,
  code: string,
): Promise<SignInResponse> {
  const sessionId = randomUUID();
  const createdAt = dependencies.clock.getTimeMs();
  const scope = { email, purpose: 'sign_in' } as const;
  const user = await redeemCode(dependencies, scope, code, async (transaction) => {
    const account =
      (await findAccountByEmail(transaction, email)) ??
      (await insertUser(transaction, { id: randomUUID(), email, createdAt }));
    await insertSession(transaction, { id: sessionId, userId: account.id, createdAt });
    return account;
  });
  return { token: await dependencies.sessionTokens.signToken(user.id, sessionId), user };
}

export async function signOut(
  { database, domainEvents }: Pick<Dependencies, 'database' | 'domainEvents'>,
  session: Session,
): Promise<void> {
  await deleteSession(database, session.id);
  domainEvents.emit('accessChanged', { userId: session.user.id });
}

export async function signOutOtherSessions(
  { database, domainEvents }: Pick<Dependencies, 'database' | 'domainEvents'>,
  session: Session,
): Promise<void> {
  await deleteOtherSessions(database, session.user.id, session.id);
  domainEvents.emit('accessChanged', { userId: session.user.id });
}
