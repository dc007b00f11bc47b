import { SIGNED_URL_TTL_SECONDS } from '@capsule/contract';
import { errors, jwtVerify, SignJWT, type CryptoKey, type JWTPayload } from 'jose';

import { SECOND_MS, type Clock } from '../Clock.ts';

const ALGORITHM = 'HS256';

/** The short-lived tokens of signed links. A token is valid for its own `audience` only. */
export class LinkTokens {
  constructor(
    private readonly key: CryptoKey,
    private readonly clock: Clock,
    private readonly audience: 'media' | 'export',
  ) {}

  signToken(payload: JWTPayload): Promise<string> {
    return new SignJWT(payload)
      .setProtectedHeader({ alg: ALGORITHM })
      .setAudience(this.audience)
      .setExpirationTime(Math.floor(this.clock.getTimeMs() / SECOND_MS) + SIGNED_URL_TTL_SECONDS)
      .sign(this.key);
  }

  /** Returns null when `token` is expired, altered, or signed for another purpose. */
  async verifyToken(token: string): Promise<JWTPayload | null> {
    try {
      const { payload } = await jwtVerify(token, this.key, {
        algorithms: [ALGORITHM],
        audience: this.audience,
        currentDate: new Date(this.clock.getTimeMs()),
      });
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  }
}
