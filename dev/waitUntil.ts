export { waitUntil } from '../apps/server/test/support/waitUntil.ts';
