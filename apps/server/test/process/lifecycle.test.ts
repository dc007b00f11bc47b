import { once } from 'node:events';
import { statSync } from 'node:fs';
import { text } from 'node:stream/consumers';

import { createSealedCapsule, createUser } from '../support/factories.ts';
import { spawnServer, startServerProcess } from './startServerProcess.ts';

it('exits with the names of the invalid variables', async () => {
  const child = spawnServer({ TOKEN_SECRET: 'short' });
  const [errorOutput, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
  expect([exitCode, errorOutput]).toEqual([1, expect.stringContaining('TOKEN_SECRET')]);
});

it('lets no other local user read the database', async () => {
  const { paths } = await startServerProcess();
  expect(statSync(paths.databasePath).mode & 0o077).toBe(0);
});

it('exits with code 0 on SIGTERM while an event stream is open', async () => {
  const server = await startServerProcess();
  const mia = await createUser(server, 'mia');
  const stream = await mia.fetch(`/capsules/${(await createSealedCapsule(server, mia)).id}/events`);
  server.sendSignal('SIGTERM');
  await stream.text();
  expect(await server.exit).toEqual([0, null]);
});
