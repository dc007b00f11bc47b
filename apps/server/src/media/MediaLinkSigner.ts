import { type } from 'arktype';
import type { CryptoKey } from 'jose';
import { LRUCache } from 'lru-cache';

import { MINUTE_MS, type Clock } from '../Clock.ts';
import { LinkTokens } from './LinkTokens.ts';

export const THUMBNAIL_PATH_SEGMENT = 'thumbnail.jpg';

/** The app loads several lists and a capsule within seconds. A reused token expires this much sooner. */
const TOKEN_REUSE_PERIOD_MS = MINUTE_MS;
const MAX_REUSABLE_TOKEN_COUNT = 10_000;

export interface MediaViewer {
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

const MediaGrant = type({ sessionId: 'string', scope: MediaScope });
export type MediaGrant = typeof MediaGrant.infer;

export type MediaUrlBuilder = (attachmentId: string, pathSegment: string) => string;

/** Signs one token for all the links of a response. Each download rechecks the viewer's access. */
export class MediaLinkSigner {
  private readonly tokens: LinkTokens;
  private readonly recentTokens = new LRUCache<string, string>({ max: MAX_REUSABLE_TOKEN_COUNT });

  constructor(
    key: CryptoKey,
    private readonly clock: Clock,
  ) {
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
    { sessionId }: MediaViewer,
    scope: MediaScope,
  ): Promise<MediaUrlBuilder> {
    const token = await this.getToken({ sessionId, scope });
    return (attachmentId, pathSegment) =>
      `${baseUrl}/media/${attachmentId}/${pathSegment}?token=${token}`;
  }

  /** Returns null when `token` is expired, altered, or signed for another purpose. */
  async verifyToken(token: string): Promise<MediaGrant | null> {
    const payload = await this.tokens.verifyToken(token);
    return payload && MediaGrant.assert(payload);
  }

  private async getToken(grant: MediaGrant): Promise<string> {
    const periodIndex = Math.floor(this.clock.getTimeMs() / TOKEN_REUSE_PERIOD_MS);
    const key = JSON.stringify([periodIndex, grant]);
    const token = this.recentTokens.get(key) ?? (await this.tokens.signToken(grant));
    this.recentTokens.set(key, token);
    return token;
  }
}
