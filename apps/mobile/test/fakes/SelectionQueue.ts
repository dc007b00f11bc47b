import type { PickResult } from '../../src/services/pickers';

/** The outcomes of a picker's next presentations. With none queued, the user cancels. */
export class SelectionQueue<Item> {
  private readonly outcomes: (Item[] | Error)[] = [];

  enqueue(outcome: Item[] | Error): void {
    this.outcomes.push(outcome);
  }

  dequeueResult(): PickResult<Item> {
    const outcome = this.outcomes.shift();
    if (outcome instanceof Error) throw outcome;
    return outcome ? { status: 'picked', items: outcome } : { status: 'cancelled' };
  }
}
