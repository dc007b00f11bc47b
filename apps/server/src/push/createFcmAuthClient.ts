import { JWT } from 'google-auth-library';
import { PUSH_TIMEOUT_MS } from './deliveryOptions.ts';
import type { ServiceAccount } from './readCredentials.ts';

/** The client exchanges the service account's key for access tokens, and caches them. */
export function createFcmAuthClient(account: ServiceAccount): JWT {
  return new JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: ['https://www.googleapis.com/auth/firebase.messaging'],
    // The outbox retries, with backoff.
    transporterOptions: { timeout: PUSH_TIMEOUT_MS, retryConfig: { shouldRetry: () => false } },
  });
}
