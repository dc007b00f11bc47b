import type { Capsule } from '@capsule/contract';

import type { ServerClock } from '../../api/ServerClock';
import type { DraftApi } from './DraftApi';
import type { DraftStore } from './DraftStore';

export interface SyncContext {
  store: DraftStore;
  api: DraftApi;
  clock: ServerClock;
  createId: () => string;
  onSealed: (capsule: Capsule) => void;
}
