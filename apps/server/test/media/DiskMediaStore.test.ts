import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { text as readText } from 'node:stream/consumers';

import { DiskMediaStore } from '../../src/media/DiskMediaStore.ts';
import { createTemporaryDirectory } from '../support/directories.ts';

const KEY = 'capsules/capsule-id/attachment-id';

let rootDirectory: string;
let store: DiskMediaStore;

beforeEach(() => {
  rootDirectory = createTemporaryDirectory();
  store = new DiskMediaStore(rootDirectory);
});

async function* failAfterFirstChunk() {
  yield Buffer.from('partial');
  throw new Error('Source failed');
}

describe('DiskMediaStore', () => {
  it('keeps the previous content when a write fails', async () => {
    await store.writeFile(KEY, Readable.from(Buffer.from('complete')));

    await expect(store.writeFile(KEY, failAfterFirstChunk())).rejects.toThrow('Source failed');

    expect(await readText(await store.openReadStream(KEY))).toBe('complete');
  });

  it('leaves no temporary file when a write fails', async () => {
    await expect(store.writeFile(KEY, failAfterFirstChunk())).rejects.toThrow('Source failed');

    expect(readdirSync(join(rootDirectory, 'capsules/capsule-id'))).toEqual([]);
  });

  it('rejects the read of a missing file with ENOENT', async () => {
    await expect(store.openReadStream(KEY)).rejects.toMatchObject({ code: 'ENOENT' });
  });

  it('accepts the deletion of a missing file', async () => {
    await expect(store.deleteFile(KEY)).resolves.toBeUndefined();
  });

  it('writes a file while the last other file in its directory is deleted', async () => {
    const writeDuringDeletion = async (directory: string, yieldCount: number) => {
      await store.writeFile(`${directory}/old`, Readable.from(Buffer.from('old')));
      const deletion = store.deleteFile(`${directory}/old`);
      for (let index = 0; index < yieldCount; index++) await store.getFreeBytes();
      await store.writeFile(`${directory}/new`, Readable.from(Buffer.from('new')));
      await deletion;
    };

    for (let index = 0; index < 40; index++) {
      await writeDuringDeletion(`capsules/${index}`, index % 5);
    }

    expect(readdirSync(join(rootDirectory, 'capsules'))).toHaveLength(40);
  });

  it('refuses a key outside its root directory', async () => {
    await expect(store.openReadStream('../other/file')).rejects.toThrow('rootDirectory');
  });
});
