import { createUnlockedCapsuleWithAttachments } from '../support/attachmentFactories.ts';
import { createUnlockedCapsule } from '../support/factories.ts';
import { createExportFixture, downloadExport, listLinkedPaths } from './exportFixtures.ts';

let server, mia;

beforeEach(async () => {
  ({ server, mia } = await createExportFixture());
});

async function exportFiles(fileNames: string[]) {
  const attachments = fileNames.map((fileName) => ({ kind: 'file', fileName }));
  await createUnlockedCapsuleWithAttachments(server, mia, attachments);
  const { files, capsules } = await downloadExport(server, mia);
  const paths = listLinkedPaths(files).filter(
    (path) => path.includes('/media/') && files.has(path),
  );
  return { capsule: capsules[0], linkedNames: paths.map((path) => path.split('/media/')[1]) };
}

it.each([
  ['契約 #1 (copy).pdf', '契約 #1 (copy).pdf'],
  ["100% Mia's & Sam's?.txt", "100% Mia's & Sam's_.txt"],
  ['CON.txt', '_.txt'],
  ['nul', '_'],
  ['../../index.html', '_.._index.html'],
  ['C:\\Users\\mia.txt', 'C__Users_mia.txt'],
  ['.hidden.txt', 'hidden.txt'],
  ['photo\u202Egpj.exe', 'photogpj.exe'],
  [`${'長'.repeat(250)}.pdf`, `${'長'.repeat(26)}.pdf`],
])('stores and links the file %j as %j', async (fileName, expectedName) => {
  expect((await exportFiles([fileName])).linkedNames).toEqual([expectedName]);
});

it.each([
  ['equal', ['a.txt', 'a.txt', 'a.txt'], ['a.txt', 'a (2).txt', 'a (3).txt']],
  ['equal but for case', ['a.txt', 'A.TXT'], ['a.txt', 'A (2).TXT']],
  ['equal but for composition', ['\u00e9.txt', 'e\u0301.txt'], ['é.txt', 'é (2).txt']],
  ['already numbered', ['a (2).txt', 'a.txt', 'a.txt'], ['a (2).txt', 'a.txt', 'a (3).txt']],
])('numbers names that are %s', async (_, fileNames, expectedNames) => {
  expect((await exportFiles(fileNames)).linkedNames).toEqual(expectedNames);
});

it('keeps the original name in the JSON', async () => {
  const { capsule } = await exportFiles(['What?.txt']);
  expect(capsule.attachments[0]).toMatchObject({ fileName: 'What?.txt', path: 'media/What_.txt' });
});

it.each([
  ['../..', '2027-01-11 .._'],
  ['AC/DC: 50% #1?', '2027-01-11 AC_DC_ 50% #1_'],
  ['...', '2027-01-11'],
  ['رسالة إلى نفسي', '2027-01-11 رسالة إلى نفسي'],
  ['🎂'.repeat(80), `2027-01-11 ${'🎂'.repeat(17)}`],
])('stores and links the capsule titled %j in %j', async (title, expectedName) => {
  await createUnlockedCapsule(server, mia, { title });
  const { files } = await downloadExport(server, mia);
  const existingPaths = listLinkedPaths(files).filter((path) => files.has(path));
  expect(existingPaths).toContain(`capsules/${expectedName}/index.html`);
});

it('gives capsules with the same date and title separate directories', async () => {
  await createUnlockedCapsule(server, mia, { title: 'TRIP', unlockAt: '2027-02-01T10:00:00Z' });
  await createUnlockedCapsule(server, mia, { title: 'Trip', unlockAt: '2027-02-01T20:00:00Z' });
  const { capsules } = await downloadExport(server, mia);
  expect(capsules.map(({ directory }) => directory)).toEqual([
    'capsules/2027-02-01 Trip',
    'capsules/2027-02-01 TRIP (2)',
  ]);
});
