import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

import yauzl, { type Entry, type Options, type ZipFile } from 'yauzl';

const openZipFile = promisify<string, Options, ZipFile>(yauzl.open);

export async function extractArchive(zipPath: string, outputDirectory: string): Promise<void> {
  const zipFile = await openZipFile(zipPath, { autoClose: false });
  const entries: Entry[] = [];
  zipFile.on('entry', (entry: Entry) => entries.push(entry));
  await once(zipFile, 'end');

  const openReadStream = promisify(zipFile.openReadStream.bind(zipFile));
  for (const entry of entries) {
    const outputPath = join(outputDirectory, entry.fileName);
    await mkdir(dirname(outputPath), { recursive: true });
    await writeFile(outputPath, await openReadStream(entry));
  }
  zipFile.close();
}
