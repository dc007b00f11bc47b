import { splitByDirection } from '../../src/features/capsule/textDirection';

describe('splitByDirection', () => {
  it.each([
    ['English', 'We missed the bus', 'ltr'],
    ['Japanese', '最終バスを逃した', 'ltr'],
    ['Arabic', 'فاتتنا الحافلة', 'rtl'],
    ['Hebrew', 'פספסנו את האוטובוס', 'rtl'],
    ['Arabic after digits and emoji', '2027 🎉 سنة سعيدة', 'rtl'],
    ['English that quotes Arabic', 'She said مرحبا', 'ltr'],
    ['emoji alone', '🍒🍒', 'ltr'],
  ])('detects the direction of %s', (_name, text, expectedDirection) => {
    expect(splitByDirection(text)).toEqual([{ direction: expectedDirection, text }]);
  });

  it('keeps the paragraphs of one direction in one block', () => {
    expect(splitByDirection('One\n\nTwo')).toEqual([{ direction: 'ltr', text: 'One\n\nTwo' }]);
  });

  it('starts a block where the direction changes', () => {
    expect(splitByDirection('Hello\nمرحبا')).toEqual([
      { direction: 'ltr', text: 'Hello' },
      { direction: 'rtl', text: 'مرحبا' },
    ]);
  });

  it('keeps a blank line between two blocks at the start of the second', () => {
    expect(splitByDirection('Hello\r\n\r\nمرحبا').map(({ text }) => text)).toEqual([
      'Hello',
      '\nمرحبا',
    ]);
  });

  it('gives a first line without letters the direction of the text below it', () => {
    expect(splitByDirection('🎉\nمرحبا')).toEqual([{ direction: 'rtl', text: '🎉\nمرحبا' }]);
  });
});
