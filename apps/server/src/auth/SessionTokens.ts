import { errors, jwtVerify, SignJWT, type CryptoKey } from 'jose';
import { LRUCache } from 'lru-cache';

const AUDIENCE = 'session';
const MAX_CACHED_TOKEN_COUNT = 20_000;

export function importSigningKey(tokenSecret: string): Promise<CryptoKey> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const keyBytes = new TextEncoder().encode(tokenSecret);
  return crypto.subtle.importKey('raw', keyBytes, algorithm, false, ['sign', 'verify']);
}

/** A token names a session row and has no expiry. Deleting the row revokes it. */
export class SessionTokens {
  /** Caches the signature check only. The session row is read on every request. */
  private readonly sessionIdByToken = new LRUCache<string, string>({ max: MAX_CACHED_TOKEN_COUNT });

  constructor(private readonly signingKey: CryptoKey) {}

  signToken(userId: string, sessionId: string): Promise<string> {
    return new SignJWT()
      .setProtectedHeader({ alg: 'HS256' })
      .setAudience(AUDIENCE)
      .setSubject(userId)
      .setJti(sessionId)
      .sign(this.signingKey);
  }

  /** Returns the session id, or undefined for an invalid token. */
  async verifyToken(token: string): Promise<string | undefined> {
    const cachedSessionId = this.sessionIdByToken.get(token);
    if (cachedSessionId) return cachedSessionId;
    try {
      const options = { audience: AUDIENCE, algorithms: ['HS256'] };
      const { payload } = await jwtVerify(token, this.signingKey, options);
      this.sessionIdByToken.set(token, payload.jti);
      return payload.jti;
    } catch (error) {
      if (error instanceof errors.JOSEError) return undefined;
      throw error;
    }
  }
}
