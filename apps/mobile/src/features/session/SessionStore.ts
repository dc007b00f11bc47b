import { Account, type SignInResponse } from '@capsule/contract';
import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { ApiClient } from '../../api/ApiClient';
import { isPermanentError } from '../../api/ApiError';
import type { ServerClock } from '../../api/ServerClock';
import type { Services } from '../../services/Services';
import { PersistedValue } from '../../storage/PersistedValue';
import { configureStarMutation } from '../capsule/starMutation';
import { createQueryClient } from './createQueryClient';
import { QUERY_CACHE_STORAGE_KEY, QueryPersister } from './QueryPersister';

export const ACCOUNT_STORAGE_KEY = 'account';

export interface Clients {
  api: ApiClient;
  queryClient: QueryClient;
}

export interface Session extends Clients {
  account: Account;
  token: string;
  persister: QueryPersister;
}

interface SessionState {
  isRestoring: boolean;
  session: Session | null;
  /** True when the server ended the last session, until the next sign-in. */
  wasRevoked: boolean;
}

/**
 * The signed-in account and its clients. A session exists when both the token and the account are
 * stored. A token without an account belongs to a session that the server has yet to revoke, after
 * an offline sign-out or a reinstallation.
 */
export class SessionStore {
  readonly state = createStore<SessionState>(() => ({
    isRestoring: true,
    session: null,
    wasRevoked: false,
  }));
  readonly anonymousClients: Clients;
  private readonly persistedAccount: PersistedValue<Account>;
  private tokenToRevoke: string | null = null;

  constructor(
    private readonly services: Services,
    private readonly clock: ServerClock,
  ) {
    this.persistedAccount = new PersistedValue(services.storage, ACCOUNT_STORAGE_KEY, Account);
    this.anonymousClients = {
      api: this.createApiClient(null),
      queryClient: createQueryClient(services.errorReporter),
    };
  }

  /** Sends no request, so that the app starts offline without a delay. */
  async restoreSession(): Promise<void> {
    try {
      const token = await this.services.tokenStore.getToken();
      const account = this.persistedAccount.read();
      if (token !== null && account !== null) this.startSession(token, account);
      else this.tokenToRevoke = token;
    } catch (error) {
      this.services.errorReporter.reportError(error);
    }
    this.state.setState({ isRestoring: false });
  }

  /** The caller must await `revokePendingToken` first, because this overwrites that token. */
  async signIn({ token, user }: SignInResponse): Promise<void> {
    // Data remains from an earlier session if its token was lost, as in a restored device backup.
    if (this.persistedAccount.read() !== null) this.clearUserData();
    await this.services.tokenStore.setToken(token);
    this.persistedAccount.write(user);
    this.startSession(token, user);
  }

  /** Ignores a response that arrives after its user signed out. */
  updateAccount(account: Account): void {
    const { session } = this.state.getState();
    if (session?.account.id !== account.id) return;
    if (JSON.stringify(account) === JSON.stringify(session.account)) return;
    this.persistedAccount.write(account);
    this.state.setState({ session: { ...session, account } });
  }

  /** Ends the session on the phone at once. `revokePendingToken` ends it on the server. */
  signOut(): void {
    const { session } = this.state.getState();
    this.state.setState({ session: null, wasRevoked: false });
    if (session) this.disposeSession(session);
  }

  /** Rejects, and keeps the token, when the request can be retried. */
  async revokePendingToken(): Promise<void> {
    const token = this.tokenToRevoke;
    if (token === null) return;
    try {
      await this.createApiClient(token).request('POST', '/auth/sign-out');
    } catch (error) {
      if (!isPermanentError(error)) throw error;
    }
    // A concurrent call may have finished first, and a new token may be stored by now.
    if (this.tokenToRevoke !== token) return;
    this.tokenToRevoke = null;
    await this.services.tokenStore.deleteToken();
  }

  private startSession(token: string, account: Account): void {
    const { errorReporter } = this.services;
    const api = this.createApiClient(token);
    const queryClient = createQueryClient(errorReporter);
    configureStarMutation(queryClient, api);
    const persister = new QueryPersister(queryClient, this.services, account.id);
    persister.start();
    errorReporter.setUserId(account.id);
    this.state.setState({
      session: { account, token, api, queryClient, persister },
      wasRevoked: false,
    });
  }

  private handleUnauthorized(token: string | null): void {
    const { session } = this.state.getState();
    if (session?.token !== token) return;
    this.state.setState({ session: null, wasRevoked: true });
    this.disposeSession(session);
  }

  private disposeSession({ token, persister, queryClient }: Session): void {
    this.tokenToRevoke = token;
    persister.stop();
    queryClient.clear();
    this.clearUserData();
    this.services.errorReporter.setUserId(null);
  }

  /** Drafts are stored separately and are kept. */
  private clearUserData(): void {
    const { storage, files, errorReporter } = this.services;
    this.persistedAccount.remove();
    storage.remove(QUERY_CACHE_STORAGE_KEY);
    files.clearCaches().catch((error: unknown) => errorReporter.reportError(error));
  }

  private createApiClient(token: string | null): ApiClient {
    const { serverUrl, fetch } = this.services;
    const onUnauthorized = (): void => this.handleUnauthorized(token);
    return new ApiClient({ serverUrl, fetch, clock: this.clock, token, onUnauthorized });
  }
}
