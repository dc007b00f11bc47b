import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { API_PORT, DASHBOARD_PORT } from './addresses.ts';
import { seedDemoData } from './demo/seedDemoData.ts';
import { formatInstructions } from './formatInstructions.ts';
import { startDevServer } from './startDevServer.ts';

const dataDirectory = fileURLToPath(new URL('../.dev-data', import.meta.url));
const seedMarkerPath = join(dataDirectory, 'demo-data-complete');

// Without the marker, the directory holds at most the rows of an interrupted seed.
const isSeeded = existsSync(seedMarkerPath);
if (!isSeeded) await rm(dataDirectory, { recursive: true, force: true });

const server = await startDevServer({
  dataDirectory,
  apiAddress: { host: '0.0.0.0', port: API_PORT },
  dashboardPort: DASHBOARD_PORT,
});

if (!isSeeded) {
  console.log('Creating the demo data…');
  await seedDemoData(server);
  await writeFile(seedMarkerPath, '');
  server.smtpCatcher.emails.length = 0;
}

server.smtpCatcher.on('email', ({ to, code }) => {
  if (code) console.log(`Code for ${to}: ${code}`);
});
server.pushSender.on('push', ({ title, body }) => console.log(`Push: ${title}. ${body}`));
console.log(formatInstructions());
