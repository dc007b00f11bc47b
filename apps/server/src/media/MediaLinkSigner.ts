import { SIGNED_URL_TTL_SECONDS } from '@capsule/contract';
import { type } from 'arktype';
import { errors, jwtVerify, SignJWT, type CryptoKey } from 'jose';

import { SECOND_MS, type Clock } from '../Clock.ts';

const AUDIENCE = 'media';
const ALGORITHM = 'HS256';
export const THUMBNAIL_PATH_SEGMENT = 'thumbnail.jpg';

export interface MediaViewer {
  userId: string;
  sessionId: string;
}

/**
 * `covers` reaches the thumbnails of the viewer's unlocked capsules. `draft` and `unlocked` reach
 * the files of one capsule, and only while the capsule has that status.
 */
const MediaScope = type({ name: "'covers'" }).or({
  name: "'draft' | 'unlocked'",
  capsuleId: 'string',
});
export type MediaScope = typeof MediaScope.infer;

const MediaGrant = type({ userId: 'string', sessionId: 'string', scope: MediaScope });
export type MediaGrant = typeof MediaGrant.infer;

export type MediaUrlBuilder = (attachmentId: string, pathSegment: string) => string;

/** Signs one token for all the links of a response. Each download rechecks the viewer's access. */
export class MediaLinkSigner {
  constructor(
    private readonly key: CryptoKey,
    private readonly clock: Clock,
  ) {}

  async createCoverUrlBuilder(
    baseUrl: string,
    viewer: MediaViewer,
  ): Promise<(attachmentId: string) => string> {
    const buildUrl = await this.createUrlBuilder(baseUrl, viewer, { name: 'covers' });
    return (attachmentId) => buildUrl(attachmentId, THUMBNAIL_PATH_SEGMENT);
  }

  async createUrlBuilder(
    baseUrl: string,
    { userId, sessionId }: MediaViewer,
    scope: MediaScope,
  ): Promise<MediaUrlBuilder> {
    const token = await new SignJWT({ userId, sessionId, scope })
      .setProtectedHeader({ alg: ALGORITHM })
      .setAudience(AUDIENCE)
      .setExpirationTime(Math.floor(this.clock.getTimeMs() / SECOND_MS) + SIGNED_URL_TTL_SECONDS)
      .sign(this.key);
    return (attachmentId, pathSegment) =>
      `${baseUrl}/media/${attachmentId}/${pathSegment}?token=${token}`;
  }

  /** Returns null when `token` is expired, altered, or signed for another purpose. */
  async verifyToken(token: string): Promise<MediaGrant | null> {
    try {
      const { payload } = await jwtVerify(token, this.key, {
        algorithms: [ALGORITHM],
        audience: AUDIENCE,
        currentDate: new Date(this.clock.getTimeMs()),
      });
      return MediaGrant.assert(payload);
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  }
}
