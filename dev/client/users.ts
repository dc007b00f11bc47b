import { SignInResponse, type User } from '@capsule/contract';

import type { DevServer } from '../startDevServer.ts';
import { waitUntil } from '../waitUntil.ts';
import { ApiSession } from './ApiSession.ts';

export interface DevUser extends User {
  email: string;
  api: ApiSession;
}

export interface UserProfile {
  handle: string;
  displayName: string;
  /** Defaults to `<handle>@example.com`. */
  email?: string;
}

/** Runs `requestCode` and returns the code that the server then emails to `email`. */
export async function receiveCode(
  server: DevServer,
  email: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  const { emails } = server.smtpCatcher;
  const previousCount = emails.length;
  await requestCode();
  return waitUntil(
    `${email} receives a code`,
    () => emails.slice(previousCount).find(({ to, code }) => to === email && code)?.code ?? false,
  );
}

/** Signs in with an emailed code. A new account has no handle yet. */
export async function signIn(server: DevServer, email: string): Promise<SignInResponse> {
  const api = new ApiSession(server.apiUrl);
  const code = await receiveCode(server, email, () =>
    api.request('POST', '/auth/request-code', { json: { email } }),
  );
  return api.requestJson('POST', '/auth/verify-code', SignInResponse, { json: { email, code } });
}

export async function createUser(server: DevServer, profile: UserProfile): Promise<DevUser> {
  const { handle, displayName, email = `${handle}@example.com` } = profile;
  const { token, user } = await signIn(server, email);
  const api = new ApiSession(server.apiUrl, token);
  await api.request('PATCH', '/me', { json: { handle, displayName } });
  return { id: user.id, handle, displayName, email, api };
}

export async function addContacts(owner: DevUser, contacts: DevUser[]): Promise<void> {
  for (const contact of contacts) await owner.api.request('PUT', `/contacts/${contact.id}`);
}
