import type { CapsuleOptions } from '../client/createCapsule.ts';
import { DAY_MS, HOUR_MS, YEAR_MS } from '../durations.ts';
import {
  createAttachmentsOfEveryKind,
  createMusic,
  createPhotos,
  createVoiceNote,
} from './attachments.ts';
import type { DemoUsers } from './seedDemoData.ts';

export async function defineUnlockedCapsules(users: DemoUsers): Promise<CapsuleOptions[]> {
  const { mia, sam, noor, jonas, amara, ren } = users;
  const definitions: CapsuleOptions[] = [
    {
      title: 'Our terrible band',
      note: 'One rehearsal, two chords and a complaint from next door. I am sealing the only recording so that nobody can delete it.',
      color: 'rose',
      creator: ren,
      recipients: [mia, sam],
      unlocksInMs: -2 * HOUR_MS,
      attachments: [
        ...(await createPhotos(['trail'])),
        createVoiceNote(24),
        createMusic('Untitled No. 1', 'The Noise Complaints'),
      ],
      openedBy: [sam],
      replies: [{ author: sam, text: 'It is so much worse than I remembered. Reunion?' }],
    },
    {
      title: 'Before anyone woke up',
      note: 'I took my coffee up to the roof while you were all still asleep on the floor. The whole sky went gold for about four minutes. I nearly came down to get you, but I saved it instead.',
      color: 'coral',
      creator: noor,
      recipients: [mia, amara],
      unlocksInMs: -2 * DAY_MS,
      attachments: await createPhotos(['sunset']),
      openedBy: [noor, mia],
      savedBy: [mia],
      replies: [{ author: mia, text: 'Next time, wake me.' }],
    },
    {
      title: 'New job',
      note: 'You were so nervous about Monday. How did it go?',
      color: 'honey',
      creator: mia,
      unlocksInMs: -4 * DAY_MS,
      sealedForMs: 183 * DAY_MS,
      openedBy: [mia],
    },
    {
      title: 'Slow Saturday',
      note: 'We meant to climb one dune and be back for lunch. I am still finding sand in that jacket, and I hope that I still am when you read this.',
      color: 'honey',
      creator: sam,
      recipients: [mia],
      unlocksInMs: -6 * DAY_MS,
      sealedForMs: 2 * YEAR_MS,
      attachments: await createPhotos(['desert', 'canyon']),
      openedBy: [mia, sam],
    },
    {
      title: 'The long way home',
      note: 'We missed the last bus and walked back along the water, sharing one bag of cherries. Nothing happened. I want to remember all of it.',
      color: 'sky',
      creator: mia,
      recipients: [sam, noor],
      unlocksInMs: -40 * DAY_MS,
      attachments: await createAttachmentsOfEveryKind(),
      openedBy: [mia, sam, noor],
      savedBy: [mia, sam],
      replies: [
        { author: sam, text: 'I had completely forgotten the cherries.' },
        { author: noor, text: 'Same walk next June. No excuses.' },
      ],
    },
    {
      title: 'Things Dad says',
      note: '“It’s not lost, it’s just somewhere.” “Take a coat, you can always carry it.” I caught myself saying both this week.',
      color: 'sage',
      creator: jonas,
      recipients: [mia],
      unlocksInMs: -45 * DAY_MS,
      sealedForMs: 3 * YEAR_MS,
      openedBy: [mia, jonas],
      savedBy: [mia],
    },
    {
      title: 'The last ferry',
      note: 'You fell asleep before we had left the harbour, so here is what you missed.',
      color: 'lilac',
      creator: amara,
      recipients: [mia],
      unlocksInMs: -48 * DAY_MS,
      attachments: await createPhotos(['harbour']),
      openedBy: [mia],
    },
  ];
  return definitions.map((definition) => ({ ...definition, status: 'unlocked' }));
}
