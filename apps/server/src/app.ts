import { EventEmitter } from 'node:events';

import type { Hono } from 'hono';

import { createAccountRoutes } from './account/accountRoutes.ts';
import { createAttachmentFeature } from './attachments/createAttachmentFeature.ts';
import { createAuthRoutes } from './auth/authRoutes.ts';
import { createAuthCleanupJob } from './auth/createAuthCleanupJob.ts';
import { importSigningKey, SessionTokens } from './auth/SessionTokens.ts';
import { createCapsuleRoutes } from './capsules/capsuleRoutes.ts';
import { createUnlockJob } from './capsules/createUnlockJob.ts';
import { createContactRoutes } from './contacts/contactRoutes.ts';
import { createCheckpointJob } from './database/createCheckpointJob.ts';
import type { Dependencies, ExternalDependencies } from './dependencies.ts';
import { createEventFeature } from './events/createEventFeature.ts';
import { createExportFeature } from './export/createExportFeature.ts';
import type { Feature } from './Feature.ts';
import { createHttpApp } from './http/createHttpApp.ts';
import type { SessionEnvironment } from './http/environment.ts';
import { createHealthRoutes } from './http/healthRoutes.ts';
import type { Job } from './jobs/Job.ts';
import { MediaLinkSigner } from './media/MediaLinkSigner.ts';
import { createModerationRoutes } from './moderation/moderationRoutes.ts';
import { createNotificationFeature } from './notifications/createNotificationFeature.ts';
import { createReplyRoutes } from './replies/replyRoutes.ts';
import { createUserRoutes } from './users/userRoutes.ts';
import { createWeatherRoutes } from './weather/weatherRoutes.ts';

/** The server without its socket and timers, which the entry point starts. */
export interface Application {
  http: Hono<SessionEnvironment>;
  jobs: Job[];
  /** Ends open streams and waits for background work. The database stays open. */
  close(): Promise<void>;
}

function createFeatures(dependencies: Dependencies): Feature[] {
  return [
    { publicRoutes: createHealthRoutes(dependencies) },
    { publicRoutes: createAuthRoutes(dependencies), jobs: [createAuthCleanupJob(dependencies)] },
    { signUpRoutes: createAccountRoutes(dependencies) },
    { signUpRoutes: createUserRoutes(dependencies) },
    { routes: createContactRoutes(dependencies) },
    { routes: createCapsuleRoutes(dependencies), jobs: [createUnlockJob(dependencies)] },
    { routes: createWeatherRoutes(dependencies) },
    createAttachmentFeature(dependencies),
    { routes: createModerationRoutes(dependencies) },
    { routes: createReplyRoutes(dependencies) },
    createEventFeature(dependencies),
    createNotificationFeature(dependencies),
    createExportFeature(dependencies),
    { jobs: [createCheckpointJob(dependencies.database)] },
  ];
}

export async function createApplication(external: ExternalDependencies): Promise<Application> {
  const signingKey = await importSigningKey(external.settings.tokenSecret);
  const dependencies: Dependencies = {
    ...external,
    signingKey,
    sessionTokens: new SessionTokens(signingKey),
    mediaLinkSigner: new MediaLinkSigner(signingKey, external.clock),
    domainEvents: new EventEmitter(),
  };
  const features = createFeatures(dependencies);

  return {
    http: createHttpApp(dependencies, features),
    jobs: features.flatMap(({ jobs = [] }) => jobs),
    async close() {
      for (const feature of features) await feature.close?.();
    },
  };
}
