import type { Dependencies } from '../dependencies.ts';
import type { Feature } from '../Feature.ts';
import { BatchScheduler } from './BatchScheduler.ts';
import { createDeliveryJob } from './createDeliveryJob.ts';
import { createEmailTransport } from './createEmailTransport.ts';
import { createExpansionJob } from './createExpansionJob.ts';
import { createPushTransport } from './createPushTransport.ts';
import { createPushTokenRoutes } from './pushTokenRoutes.ts';

export function createNotificationFeature(dependencies: Dependencies): Feature {
  const scheduler = new BatchScheduler();
  return {
    routes: createPushTokenRoutes(dependencies),
    // Each job produces work for those after it, so one pass in order finishes all that is due.
    jobs: [
      createExpansionJob(dependencies, scheduler),
      createDeliveryJob(dependencies, scheduler, createPushTransport(dependencies, 'ios')),
      createDeliveryJob(dependencies, scheduler, createPushTransport(dependencies, 'android')),
      createDeliveryJob(dependencies, scheduler, createEmailTransport(dependencies)),
    ],
  };
}
