import type { CapsuleOptions } from '../client/createCapsule.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS, YEAR_MS } from '../durations.ts';
import { createLocation, createMusic, createPhotos, createVoiceNote } from './attachments.ts';
import type { DemoUsers } from './seedDemoData.ts';

export async function defineWaitingCapsules(users: DemoUsers): Promise<CapsuleOptions[]> {
  const { mia, sam, noor, jonas, amara, ren } = users;
  return [
    {
      title: 'The power cut',
      note: 'Three candles, one pack of cards and everything in the freezer for dinner. When the lights came back, Noor got up and switched them off again.',
      color: 'sky',
      creator: mia,
      recipients: [sam, noor],
      unlocksInMs: 23 * HOUR_MS + 42 * MINUTE_MS,
      sealedForMs: YEAR_MS,
      attachments: [...(await createPhotos(['blue'])), createVoiceNote(9), createMusic()],
    },
    {
      title: 'Sunday pancakes',
      note: 'The first one always burns and you always eat it standing up. I have decided that this is the recipe.',
      color: 'coral',
      creator: jonas,
      recipients: [mia],
      unlocksInMs: 41 * DAY_MS + 7 * HOUR_MS,
      sealedForMs: 120 * DAY_MS,
      attachments: [createVoiceNote(6)],
    },
    {
      title: 'First week in the flat',
      note: 'One chair, two mugs, no curtains. The woman downstairs practises the cello at seven. Have you learned her name yet?',
      color: 'sage',
      creator: mia,
      unlocksInMs: 220 * DAY_MS,
      sealedForMs: YEAR_MS,
    },
    {
      title: 'For Ada, at eighteen',
      note: 'You are eleven days old and asleep on Ren, who has not dared to move for two hours. We have no idea who you are yet. We already like you.',
      color: 'lilac',
      creator: amara,
      recipients: [mia, ren],
      unlocksInMs: 17 * YEAR_MS + 60 * DAY_MS,
      sealedForMs: 18 * YEAR_MS,
    },
    {
      title: 'Garden, year one',
      note: 'The walnut comes up to my knee. The man at the nursery said we would be sitting in its shade in twenty years, so bring a chair.',
      color: 'rose',
      creator: ren,
      recipients: [mia],
      unlocksInMs: 20 * YEAR_MS + 30 * DAY_MS,
      sealedForMs: 21 * YEAR_MS,
      attachments: await createPhotos(['garden']),
    },
    {
      title: 'Marathon predictions',
      note: 'Under four hours. You read it here first.',
      status: 'cancelled',
      color: 'honey',
      creator: sam,
      recipients: [mia, jonas],
      unlocksInMs: 90 * DAY_MS,
      sealedForMs: 100 * DAY_MS,
    },
    {
      title: 'Grandma and the rain',
      note: 'She stood at the back door with her tea and said that it smelled exactly like 1961. I asked what happened in 1961 and',
      status: 'draft',
      color: 'honey',
      creator: mia,
      unlocksInMs: 5 * YEAR_MS,
      attachments: [createLocation('The back door')],
    },
  ];
}
