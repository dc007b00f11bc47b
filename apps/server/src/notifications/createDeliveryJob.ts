import type { Database } from '../database/schema.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Job } from '../jobs/Job.ts';
import type { BatchScheduler } from './BatchScheduler.ts';
import type { Delivery, DeliveryOutcome, DeliveryTransport } from './Delivery.ts';
import {
  deleteDeliveries,
  listDueDeliveryIds,
  listSendableDeliveries,
  markNotified,
  recordAttempt,
  scheduleFallbackEmail,
} from './deliveryRepository.ts';

type DeliveryDependencies = Pick<Dependencies, 'database' | 'clock' | 'logger' | 'errorReporter'>;

interface DeliveryResult {
  delivery: Delivery;
  outcome: DeliveryOutcome;
}

/** Never rejects, so that one failure cannot lose the outcomes of the rest of its batch. */
async function attemptDelivery(
  { logger, errorReporter }: DeliveryDependencies,
  transport: DeliveryTransport,
  delivery: Delivery,
): Promise<DeliveryResult> {
  try {
    return { delivery, outcome: await transport.sendDelivery(delivery) };
  } catch (error) {
    logger.error({ err: error, deliveryId: delivery.id }, 'Notification delivery failed');
    errorReporter.reportError(error, { userId: delivery.userId });
    return { delivery, outcome: 'retry' };
  }
}

/** An id in `batchIds` that has no result was obsolete, and is deleted with the finished ones. */
async function recordResults(
  transaction: Database,
  batchIds: number[],
  results: DeliveryResult[],
  nowMs: number,
): Promise<void> {
  const listByOutcome = (outcome: DeliveryOutcome): Delivery[] =>
    results.filter((result) => result.outcome === outcome).map(({ delivery }) => delivery);

  const retryIds = new Set(listByOutcome('retry').map(({ id }) => id));
  const finishedIds = batchIds.filter((id) => !retryIds.has(id));
  await deleteDeliveries(transaction, finishedIds);
  for (const delivery of listByOutcome('delivered')) await markNotified(transaction, delivery);
  // Last, because the fallback depends on the outcomes of the member's other devices.
  for (const delivery of listByOutcome('undeliverable')) {
    await scheduleFallbackEmail(transaction, delivery, nowMs);
  }
}

/** Each channel has its own job, so that a slow provider delays no other. */
export function createDeliveryJob(
  dependencies: DeliveryDependencies,
  scheduler: BatchScheduler,
  transport: DeliveryTransport,
): Job {
  const { database, clock } = dependencies;
  const { channel, concurrency } = transport;

  return scheduler.createJob(`deliverNotifications:${channel}`, async () => {
    const batchIds = await listDueDeliveryIds(database, channel, clock.getTimeMs(), concurrency);
    if (batchIds.length === 0) return 0;

    // Written before sending: after a crash the rows are retried, and while the database
    // rejects writes nothing is sent, instead of the same batch on every run.
    await recordAttempt(database, batchIds, clock.getTimeMs());
    // The whole batch starts at once, so nothing is awaited between this check and each send.
    const deliveries = await listSendableDeliveries(database, batchIds, clock.getTimeMs());
    const results = await Promise.all(
      deliveries.map((delivery) => attemptDelivery(dependencies, transport, delivery)),
    );
    await scheduler.waitForIteration();
    await database
      .transaction()
      .execute((transaction) => recordResults(transaction, batchIds, results, clock.getTimeMs()));
    return batchIds.length;
  });
}
