import {
  parseMusicFields,
  parseMusicLink,
  parseTemperature,
} from '../../src/features/attachments/editor/sheets/formValidation';

describe('parseMusicLink', () => {
  it.each([
    ['https://example.com/a?b=1', 'https://example.com/a?b=1'],
    ['  example.com/Track  ', 'https://example.com/Track'],
    ['Http://example.com', 'http://example.com'],
    ['Listen to this https://example.com/a on Player', 'https://example.com/a'],
  ])('accepts %p', (text, expectedLink) => {
    expect(parseMusicLink(text)).toBe(expectedLink);
  });

  it.each(['', 'a song', 'javascript:alert(1)', 'ftp://example.com', 'mailto:mia@example.com'])(
    'refuses %p',
    (text) => {
      expect(parseMusicLink(text)).toBeNull();
    },
  );
});

describe('parseMusicFields', () => {
  const fields = { title: 'Harbour Lights', artist: '', link: '' };

  it('needs only a title', () => {
    expect(parseMusicFields(fields).music).toEqual({ ...fields, link: null });
  });

  it.each([
    ['title', '   ', 'Add the song’s title.'],
    ['title', 'a'.repeat(121), 'Keep it to 120 characters.'],
    ['artist', 'a'.repeat(121), 'Keep it to 120 characters.'],
    ['link', 'a song', 'That isn’t a web link. Copy it again from your music app.'],
  ])('reports an invalid %s', (name, text, expectedError) => {
    expect(parseMusicFields({ ...fields, [name]: text })).toEqual({
      music: null,
      errors: { [name]: expectedError },
    });
  });
});

describe('parseTemperature', () => {
  it.each([
    ['18', 'celsius', 18],
    ['−4,5 °', 'celsius', -4.5],
    ['68', 'fahrenheit', 20],
    ['', 'celsius', null],
    ['warm', 'celsius', null],
    ['68', 'celsius', null],
  ] as const)('parses %p in %s as %p', (text, unit, expectedTempC) => {
    expect(parseTemperature(text, unit)).toBe(expectedTempC);
  });
});
