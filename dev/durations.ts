import { DAY_MS } from '../apps/server/src/Clock.ts';

export { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../apps/server/src/Clock.ts';
export const YEAR_MS = 365 * DAY_MS;
