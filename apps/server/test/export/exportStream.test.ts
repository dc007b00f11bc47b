import { Readable } from 'node:stream';

import { BYTES_PER_MEGABYTE } from '@capsule/contract';

import {
  EXPORT_IDLE_TIMEOUT_MS,
  MAX_CONCURRENT_EXPORT_COUNT,
} from '../../src/export/DownloadRegistry.ts';
import { FakeMediaStore } from '../fakes/FakeMediaStore.ts';
import { createUnlockedCapsuleWithAttachments } from '../support/attachmentFactories.ts';
import { deleteAccount } from '../support/factories.ts';
import { waitUntil } from '../support/waitUntil.ts';
import {
  createExportFixture,
  downloadExport,
  listLinkedPaths,
  readZip,
  requestExportUrl,
} from './exportFixtures.ts';

let server, mia, sam, mediaStore, url;

beforeEach(async () => {
  mediaStore = new FakeMediaStore();
  ({ server, mia, sam } = await createExportFixture({ mediaStore }));
  const file = { kind: 'file', bytes: Buffer.alloc(BYTES_PER_MEGABYTE) };
  await createUnlockedCapsuleWithAttachments(server, mia, [file, file]);
  await createUnlockedCapsuleWithAttachments(server, mia, [file, file]);
  url = await requestExportUrl(mia);
});

/** Returns the reader of a download that has received its first chunk. */
async function startDownload() {
  const reader = (await server.fetch(url)).body.getReader();
  await reader.read();
  return reader;
}

function startMaxDownloads() {
  return Promise.all(Array.from({ length: MAX_CONCURRENT_EXPORT_COUNT }, startDownload));
}

async function readToEnd(reader, chunks = []) {
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    chunks.push(result.value);
  }
}

/** Makes the store deliver each file in small chunks, and returns the streams that it opens. */
function recordOpenedStreams() {
  const streams = [];
  mediaStore.openReadStream = async () => {
    const chunks = Array.from({ length: 1024 }, () => Buffer.alloc(1024));
    streams.push(Readable.from(chunks));
    return streams.at(-1);
  };
  return streams;
}

describe('streaming', () => {
  it('opens a file only when the client has read the previous one', async () => {
    const streams = recordOpenedStreams();
    const reader = await startDownload();
    for (let byteCount = 0; byteCount < 1.5 * BYTES_PER_MEGABYTE;) {
      byteCount += (await reader.read()).value.length;
    }
    // Each file is opened twice: for its check, and for its entry.
    expect(streams.map(({ destroyed }) => destroyed)).toEqual([true, true, true, false]);
  });

  it('closes the file in progress when the client disconnects', async () => {
    const streams = recordOpenedStreams();
    const reader = await startDownload();
    while (streams.length < 2) await reader.read();
    await reader.cancel();
    await waitUntil('the file is closed', () => streams[1].destroyed);
    expect(streams.map(({ readableEnded }) => readableEnded)).toEqual([true, false]);
  });

  it('does not report a disconnect as a fault', async () => {
    const streams = recordOpenedStreams();
    const reader = await startDownload();
    while (streams.length < 2) await reader.read();
    await reader.cancel();
    await waitUntil('the file is closed', () => streams[1].destroyed);
    expect(server.errorReporter.reports).toEqual([]);
  });

  it('fails when the account is deleted during the download', async () => {
    const reader = await startDownload();
    await deleteAccount(server, mia, 'erase');
    await expect(readToEnd(reader)).rejects.toThrow('aborted');
  });
});

describe.each([
  ['missing', (key) => mediaStore.files.delete(key)],
  ['corrupt', (key) => mediaStore.files.get(key).fill(1, 0, 1)],
  ['unreadable', (key) => mediaStore.files.set(key, { notBytes: true })],
])('a stored file that is %s', (_, damageFile) => {
  beforeEach(() => {
    damageFile([...mediaStore.files.keys()][1]);
  });

  it('is left out, and the other files are exported', async () => {
    const { files } = await downloadExport(server, mia);
    expect([...files.keys()].filter((path) => path.includes('/media/'))).toHaveLength(3);
  });

  it('is listed in the JSON', async () => {
    const { summary, capsules } = await downloadExport(server, mia);
    expect(capsules[1].missingPaths).toEqual(['media/letter (2).txt']);
    expect(summary.missingPaths).toEqual([`${capsules[1].directory}/media/letter (2).txt`]);
  });

  it('is named on the pages', async () => {
    const { indexPage, capsules } = await downloadExport(server, mia);
    for (const page of [indexPage, capsules[1].page]) {
      expect(page).toMatch(/This export is incomplete.*letter \(2\)\.txt/s);
    }
  });

  it('leaves no broken link', async () => {
    const { files } = await downloadExport(server, mia);
    expect(listLinkedPaths(files).filter((path) => !files.has(path))).toEqual([]);
  });

  it('is reported to the operator', async () => {
    await downloadExport(server, mia);
    expect(server.errorReporter.reports).toHaveLength(1);
  });
});

it('leaves no valid ZIP when a file is damaged after its check', async () => {
  const openReadStream = mediaStore.openReadStream.bind(mediaStore);
  mediaStore.openReadStream = (key) =>
    openReadStream(key).finally(() => mediaStore.deleteFile(key));
  const chunks = [];
  const reader = (await server.fetch(url)).body.getReader();
  await expect(readToEnd(reader, chunks)).rejects.toThrow('aborted');
  await expect(readZip(Buffer.concat(chunks))).rejects.toThrow('central directory');
});

describe('concurrent exports', () => {
  it('refuses a download past the limit', async () => {
    await startMaxDownloads();
    const response = await server.fetch(url);
    expect([response.status, response.headers.get('Retry-After')]).toEqual([429, '60']);
  });

  it('refuses a new link at the limit', async () => {
    await startMaxDownloads();
    expect((await mia.post('/me/export', {})).errorCode).toBe('rate_limited');
  });

  it('limits each user separately', async () => {
    await startMaxDownloads();
    expect((await sam.post('/me/export', {})).status).toBe(200);
  });

  it.each([
    ['completes', (reader) => readToEnd(reader)],
    ['is cancelled', (reader) => reader.cancel()],
    ['stays idle', () => server.advanceClock(EXPORT_IDLE_TIMEOUT_MS)],
  ])('accepts another download after one %s', async (_, endDownload) => {
    const [reader] = await startMaxDownloads();
    await endDownload(reader);
    await waitUntil(
      'the download is unregistered',
      async () => (await mia.post('/me/export', {})).status === 200,
    );
    expect((await server.fetch(url)).status).toBe(200);
  });

  it('fails an idle download when its client reads again', async () => {
    const reader = await startDownload();
    await server.advanceClock(EXPORT_IDLE_TIMEOUT_MS);
    await expect(readToEnd(reader)).rejects.toThrow();
  });

  it('does not count HEAD requests', async () => {
    for (let index = 0; index < MAX_CONCURRENT_EXPORT_COUNT; index++) {
      await server.fetch(url, { method: 'HEAD' });
    }
    expect((await server.fetch(url)).status).toBe(200);
  });
});
