import { type } from 'arktype';
import type { CryptoKey } from 'jose';

import type { Clock } from '../Clock.ts';
import { LinkTokens } from './LinkTokens.ts';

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
  private readonly tokens: LinkTokens;

  constructor(key: CryptoKey, clock: Clock) {
    this.tokens = new LinkTokens(key, clock, 'media');
  }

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
    const token = await this.tokens.signToken({ userId, sessionId, scope });
    return (attachmentId, pathSegment) =>
      `${baseUrl}/media/${attachmentId}/${pathSegment}?token=${token}`;
  }

  /** Returns null when `token` is expired, altered, or signed for another purpose. */
  async verifyToken(token: string): Promise<MediaGrant | null> {
    const payload = await this.tokens.verifyToken(token);
    return payload && MediaGrant.assert(payload);
  }
}
