import { Readable } from 'node:stream';

import { toWebStream } from '../../src/media/toWebStream.ts';

describe('toWebStream', () => {
  it('destroys its source when cancelled before the first read', async () => {
    const source = Readable.from(Buffer.from('content'));

    await toWebStream(source).cancel();

    expect(source.destroyed).toBe(true);
  });
});
