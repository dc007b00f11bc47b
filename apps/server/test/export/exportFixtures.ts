import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';

import yauzl from 'yauzl';

import { downloadBytes } from '../support/attachmentFactories.ts';
import { createTestServer, type TestServer } from '../support/createTestServer.ts';
import { createUser, type TestUser } from '../support/factories.ts';

export async function createExportFixture(options?) {
  const server = await createTestServer(options);
  return { server, mia: await createUser(server, 'mia'), sam: await createUser(server, 'sam') };
}

export async function requestExportUrl(user: TestUser, request = {}) {
  return (await user.requestOrThrow('POST', '/me/export', request)).url;
}

/** Returns the content of each file by its path. Rejects when `bytes` is not a complete ZIP. */
export async function readZip(bytes: Buffer) {
  const zipFile = await promisify(yauzl.fromBuffer)(bytes);
  const entries = [];
  await new Promise((resolve, reject) => {
    zipFile.on('entry', (entry) => entries.push(entry));
    zipFile.on('end', resolve).on('error', reject);
  });
  const openReadStream = promisify(zipFile.openReadStream.bind(zipFile));
  const files = new Map<string, Buffer>();
  for (const entry of entries) files.set(entry.fileName, await buffer(await openReadStream(entry)));
  return files;
}

/** Each capsule has the fields of its JSON, its `directory` and the HTML of its `page`. */
export async function downloadExport(server: TestServer, user: TestUser, request = {}) {
  const files = await readZip(await downloadBytes(server, await requestExportUrl(user, request)));
  const summary = JSON.parse(String(files.get('export.json')));
  const capsules = summary.capsules.map(({ path }) => {
    const directory = path.replace('/capsule.json', '');
    const page = String(files.get(`${directory}/index.html`));
    return { ...JSON.parse(String(files.get(path))), directory, page };
  });
  const allText = [...files].flat().join('\n');
  return { files, summary, capsules, allText, indexPage: String(files.get('index.html')) };
}

/** Resolves each relative link in the archive's pages as a browser does, to a path in the archive. */
export function listLinkedPaths(files: Map<string, Buffer>) {
  const pages = [...files].filter(([path]) => /^(capsules\/[^/]+\/)?index\.html$/.test(path));
  return pages.flatMap(([path, page]) => {
    const pageUrl = `file:///${path.split('/').map(encodeURIComponent).join('/')}`;
    return [...String(page).matchAll(/(?:href|src|poster)="([^"#][^"]*)"/g)]
      .map(([, link]) => new URL(link.replaceAll('&#39;', "'"), pageUrl))
      .filter(({ protocol }) => protocol === 'file:')
      .map(({ pathname }) => decodeURIComponent(pathname.slice(1)));
  });
}
