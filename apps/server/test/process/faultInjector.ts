// Preloaded into the production server by startServerProcess, which sends it `Faults` over IPC.
import { systemClock } from '../../src/Clock.ts';
import { SqliteHandle } from '../../src/database/SqliteHandle.ts';
import { DiskMediaStore } from '../../src/media/DiskMediaStore.ts';
import { NotificationGateway } from '../../src/push/NotificationGateway.ts';

export interface Faults {
  clockOffsetMs: number;
  /** The process sends itself SIGKILL right after the first statement that matches this pattern. */
  killAfterSql?: string;
  maxPageCount?: number;
  isMediaDiskFull?: boolean;
  isPushProviderDown?: boolean;
}

let faults: Faults = { clockOffsetMs: Number(process.env.CLOCK_OFFSET_MS) };

process.on('message', (message: Faults) => {
  faults = message;
  process.send({ type: 'faultsApplied' });
});
process.channel.unref();

systemClock.getTimeMs = () => Date.now() + faults.clockOffsetMs;

const { executeQuery } = SqliteHandle.prototype;
SqliteHandle.prototype.executeQuery = function (query) {
  if (faults.maxPageCount) this.sqlite.pragma(`max_page_count = ${faults.maxPageCount}`);
  const result = executeQuery.call(this, query);
  if (faults.killAfterSql && new RegExp(faults.killAfterSql, 'i').test(query.sql)) {
    process.kill(process.pid, 'SIGKILL');
  }
  return result;
};

const { writeFile } = DiskMediaStore.prototype;
DiskMediaStore.prototype.writeFile = async function (key, content) {
  if (faults.isMediaDiskFull) throw Object.assign(new Error('Disk full'), { code: 'ENOSPC' });
  return writeFile.call(this, key, content);
};

NotificationGateway.prototype.sendNotification = async (_target, message) => {
  const isDelivered = !faults.isPushProviderDown;
  process.send({ type: 'push', isDelivered, data: message.data });
  return isDelivered ? { status: 'delivered' } : { status: 'retryable', reason: 'Status 503' };
};
