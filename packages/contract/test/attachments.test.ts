import {
  AttachmentRequest,
  BYTES_PER_MEGABYTE,
  findMediaLimitError,
  MusicLink,
} from '../src/index.ts';

it.each([
  ['photo', 0, null, 'file_empty'],
  ['photo', 25 * BYTES_PER_MEGABYTE, null, null],
  ['photo', 25 * BYTES_PER_MEGABYTE + 1, null, 'file_too_large'],
  ['video', 200 * BYTES_PER_MEGABYTE, 180, null],
  ['video', 1, 182, 'duration_too_long'],
  ['audio', 1, 600.05, null],
  ['audio', 1, 602, 'duration_too_long'],
])('for a %s of %i bytes and %s s, finds %s', (kind, sizeBytes, durationSec, expectedError) => {
  expect(findMediaLimitError({ kind, sizeBytes, durationSec })).toBe(expectedError);
});

it.each([
  ['https://example.com/song', true],
  ['HTTP://example.com', true],
  ['javascript:alert(1)', false],
  ['file:///song.mp3', false],
])('allows the music link %s: %s', (link, isAllowed) => {
  expect(MusicLink.allows(link)).toBe(isAllowed);
});

it('drops meta fields that the contract does not define', () => {
  const meta = { lat: null, lng: null, label: 'Home' };
  const request = AttachmentRequest.assert({ kind: 'location', meta: { ...meta, extra: 1 } });
  expect(request.meta).toEqual(meta);
});
