import pLimit, { type LimitFunction } from 'p-limit';

/** Runs the tasks that share a key one at a time, in call order. */
export class KeyedMutex {
  private readonly queues = new Map<string, { run: LimitFunction; taskCount: number }>();

  async runExclusive<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const queue = this.queues.get(key) ?? { run: pLimit(1), taskCount: 0 };
    this.queues.set(key, queue);
    queue.taskCount += 1;
    try {
      return await queue.run(task);
    } finally {
      queue.taskCount -= 1;
      if (queue.taskCount === 0) this.queues.delete(key);
    }
  }
}
