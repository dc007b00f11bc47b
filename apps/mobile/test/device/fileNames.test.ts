import { sanitizeFileName } from '../../src/device/fileNames';

it.each([
  ['Café 🎂 100% #1?.pdf', 'Café 🎂 100% #1?.pdf'],
  ['../../secret.txt', '__.._secret.txt'],
  ['a\\b\n.txt', 'a_b_.txt'],
  ['..', '_'],
  ['', '_'],
  ['broken\ud83c.txt', 'broken_.txt'],
])('converts %j to %j', (fileName, expectedName) => {
  expect(sanitizeFileName(fileName)).toBe(expectedName);
});

it('shortens a name to 255 bytes and keeps its extension', () => {
  expect(sanitizeFileName(`${'🎂'.repeat(200)}.pdf`)).toBe(`${'🎂'.repeat(62)}.pdf`);
});
