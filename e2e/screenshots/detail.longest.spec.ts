import { MAX_ATTACHMENT_COUNT, MAX_NOTE_LENGTH, MAX_REPLY_LENGTH } from '@capsule/contract';

import type { DevUser } from '../../dev/client/users.ts';
import { createPhoto } from '../../dev/demo/attachments.ts';
import { SCENE_NAMES } from '../../dev/demo/landscapeScenes.ts';
import { DAY_MS } from '../../dev/durations.ts';
import { captureBothSizes, captureState } from '../support/captureState.ts';
import type { TestServer } from '../support/createTestServer.ts';
import { expect } from '../support/fixtures.ts';
import { scrollToComposer, test } from './detail.fixtures.ts';

const LONGEST_TITLE =
  'The summer we all squeezed into one van and drove until the road ran out of land';
const LONG_NAMES = [
  'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff',
  'Oluwafunmilayo Adébáyọ̀-Oyèlárànmí',
  '佐々木さくらこ',
  'عبد الرحمن بن محمد الهاشمي',
  '🌻 Anastasia Konstantinopoulou',
  'Bartholomew Featherstonehaugh',
  'Venkatanarasimharajuvaripeta Subramaniam',
  'María de los Ángeles Fernández de Córdoba',
  'Siobhán Ní Mhaolchathaigh',
  'Przemysław Brzęczyszczykiewicz',
];
const PARAGRAPHS = [
  'We left before sunrise with too many bags and no map 🚐🌊🍒',
  '終バスを逃して、湖に沿って歩いて帰りました。何も起こらなかったけれど、全部覚えていたい。',
  'فاتتنا الحافلة الأخيرة فمشينا بمحاذاة الماء. لم يحدث شيء، وأريد أن أتذكر كل شيء.',
];

function repeatToLength(text: string, length: number): string {
  return [...text.repeat(length)].slice(0, length).join('');
}

async function createRecipients(server: TestServer): Promise<DevUser[]> {
  const recipients: DevUser[] = [];
  for (const [index, displayName] of LONG_NAMES.entries()) {
    recipients.push(
      await server.createUser({ handle: `a_very_long_handle_${index}`, displayName }),
    );
  }
  return recipients;
}

test('sealed', async ({ page, server, members, showCapsule }) => {
  await showCapsule(members.mia, {
    title: LONGEST_TITLE,
    recipients: await createRecipients(server),
    unlocksInMs: 364 * DAY_MS,
  });
  await expect(page.getByRole('timer')).toBeVisible();
  await captureBothSizes(page, 'detail/longest-sealed');

  await page.getByRole('button', { name: /^To / }).click();
  await expect(page.getByText('People in this capsule')).toBeVisible();
  await captureState(page, 'detail/longest-members');
});

test('ready', async ({ page, server, members, showCapsule, connectMember }) => {
  const recipients = await createRecipients(server);
  const capsuleId = await showCapsule(members.mia, {
    status: 'unlocked',
    title: LONGEST_TITLE,
    recipients,
  });
  for (const recipient of recipients.slice(0, 6)) await connectMember(recipient, capsuleId);
  await expect(page.getByRole('button', { name: 'Open together with 6 people' })).toBeVisible();
  await captureBothSizes(page, 'detail/longest-ready');
});

test('opened', async ({ page, server, members, showCapsule }) => {
  const recipients = await createRecipients(server);
  const photos = await Promise.all(SCENE_NAMES.map(createPhoto));
  await showCapsule(members.mia, {
    status: 'unlocked',
    title: LONGEST_TITLE,
    note: repeatToLength(`${PARAGRAPHS.join('\n\n')}\n\n`, MAX_NOTE_LENGTH),
    attachments: [...photos, ...photos, ...photos].slice(0, MAX_ATTACHMENT_COUNT),
    recipients,
    openedBy: [members.mia, ...recipients.slice(0, 6)],
    replies: recipients
      .slice(1, 4)
      .map((author, index) => ({ author, text: PARAGRAPHS[index] ?? '' })),
  });
  const composer = page.getByRole('textbox', { name: 'Reply' });
  await expect(composer).toBeVisible();
  await captureBothSizes(page, 'detail/longest-opened');

  await page
    .getByRole('heading', { name: LONGEST_TITLE })
    .evaluate((title) => title.scrollIntoView());
  await captureState(page, 'detail/longest-note');

  await page
    .getByRole('button', { name: /^Photo 9 of/ })
    .evaluate((tile) => tile.scrollIntoView({ block: 'center' }));
  await captureState(page, 'detail/opened-20-attachments');

  await composer.fill(repeatToLength('So many things to say. ', MAX_REPLY_LENGTH + 12));
  await scrollToComposer(page);
  await captureState(page, 'detail/longest-replies');
});

test('opened, in Arabic', async ({ page, members, showCapsule }) => {
  await showCapsule(members.noor, {
    status: 'unlocked',
    color: 'sage',
    title: 'الطريق الطويل إلى البيت',
    note: PARAGRAPHS.at(-1),
    openedBy: [members.noor],
  });
  await expect(page.getByRole('textbox', { name: 'Reply' })).toBeVisible();
  await captureState(page, 'detail/opened-arabic');
});
