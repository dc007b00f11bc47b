import fc from 'fast-check';

import { formatTimestamp } from '../src/Clock.ts';

describe('formatTimestamp', () => {
  it.each([
    ['years with four digits', { min: new Date('1000-01-01'), max: new Date('9999-12-31') }],
    ['all years', {}],
  ])('equals toISOString for %s', (_name, range) => {
    fc.assert(
      fc.property(fc.date({ ...range, noInvalidDate: true }), (date) => {
        expect(formatTimestamp(date.getTime())).toBe(date.toISOString());
      }),
    );
  });
});
