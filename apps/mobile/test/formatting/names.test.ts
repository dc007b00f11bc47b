import {
  formatNameList,
  formatParticipants,
  getFirstName,
  getInitial,
} from '../../src/formatting/names';

const mia = { id: 'mia', displayName: 'Mia Duarte' };
const sam = { id: 'sam', displayName: 'Sam Okafor' };
const noor = { id: 'noor', displayName: 'Noor Haddad' };

it.each([
  ['mia duarte', 'M'],
  ['  Émile', 'É'],
  ['e\u0301mile', 'E\u0301'],
  ['ßen', 'S'],
  ['“Bo” Lee', 'B'],
  ['佐藤 蓮', '佐'],
  ['𠮷田', '𠮷'],
  ['\u200Fنور حداد', 'ن'],
  ['👩🏽‍🚀 Ada', '👩🏽‍🚀'],
  ['🇵🇹 Rui', '🇵🇹'],
  ['...', '.'],
  ['', ''],
])('the initial of %j is %j', (displayName, expectedInitial) => {
  expect(getInitial(displayName)).toBe(expectedInitial);
});

it.each([
  ['Mia Duarte', 'Mia'],
  [' Mia ', 'Mia'],
  ['🌻 Mia', 'Mia'],
  ['佐藤\u3000蓮', '佐藤'],
  ['نور حداد', 'نور'],
  ['🌻 🌻', '🌻 🌻'],
])('the first name of %j is %j', (displayName, expectedName) => {
  expect(getFirstName(displayName)).toBe(expectedName);
});

it.each([
  [[], ''],
  [['Sam'], 'Sam'],
  [['Sam', 'Noor'], 'Sam and Noor'],
  [['Sam', 'Noor', 'Ren'], 'Sam, Noor and Ren'],
  [['Sam', 'Noor', 'Ren', 'Jonas', 'Amara'], 'Sam, Noor and 3 others'],
])('lists %j as %j', (names, expectedText) => {
  expect(formatNameList(names)).toBe(expectedText);
});

it.each([
  ['Just you', mia, []],
  ['From you to Sam and Noor', mia, [sam, noor]],
  ['From Sam to you', sam, [mia]],
  ['From Sam to you and Noor', sam, [noor, mia]],
  ['From Deleted account to you', null, [mia]],
])('describes the participants as %j', (expectedText, creator, recipients) => {
  expect(formatParticipants({ creator, recipients }, mia.id)).toBe(expectedText);
});
