import type { Dependencies } from '../dependencies.ts';
import type { Feature } from '../Feature.ts';
import { createDeliveryJob } from './createDeliveryJob.ts';
import { createEmailTransport } from './createEmailTransport.ts';
import { createExpansionJob } from './createExpansionJob.ts';
import { createPushTransport } from './createPushTransport.ts';
import { createPushTokenRoutes } from './pushTokenRoutes.ts';

export function createNotificationFeature(dependencies: Dependencies): Feature {
  return {
    routes: createPushTokenRoutes(dependencies),
    // Each job produces work for those after it, so one pass in order finishes all that is due.
    jobs: [
      createExpansionJob(dependencies),
      createDeliveryJob(dependencies, createPushTransport(dependencies, 'ios')),
      createDeliveryJob(dependencies, createPushTransport(dependencies, 'android')),
      createDeliveryJob(dependencies, createEmailTransport(dependencies)),
    ],
  };
}
