import type { Context } from 'hono';
import type { CryptoKey } from 'jose';
import type { Logger } from 'pino';

import type { SessionTokens } from './auth/SessionTokens.ts';
import type { Clock } from './Clock.ts';
import type { Database } from './database/schema.ts';
import type { Mailer } from './email/Mailer.ts';
import type { DomainEventEmitter } from './events/domainEvents.ts';
import type { MediaLinkSigner } from './media/MediaLinkSigner.ts';
import type { MediaStore } from './media/MediaStore.ts';
import type { ErrorReporter } from './monitoring/ErrorReporter.ts';
import type { PushSender } from './push/PushSender.ts';
import type { WeatherSource } from './weather/WeatherSource.ts';

export interface Settings {
  tokenSecret: string;
  /** Holds partial uploads. */
  uploadDirectory: string;
  storageQuotaBytes: number;
  maxRequestsPerMinute: number;
}

/** What an entry point builds and passes to `createApplication`. */
export interface ExternalDependencies {
  settings: Settings;
  database: Database;
  clock: Clock;
  logger: Logger;
  errorReporter: ErrorReporter;
  mailer: Mailer;
  pushSender: PushSender;
  mediaStore: MediaStore;
  weatherSource: WeatherSource;
  /** Returns the base of the URLs issued in a response, without a trailing slash. */
  getBaseUrl: (context: Context) => string;
  getClientAddress: (context: Context) => string;
}

/** A function takes the `Pick` of these that it uses. */
export interface Dependencies extends ExternalDependencies {
  /** HS256 key of every token. A token's audience names its purpose. */
  signingKey: CryptoKey;
  sessionTokens: SessionTokens;
  mediaLinkSigner: MediaLinkSigner;
  domainEvents: DomainEventEmitter;
}
