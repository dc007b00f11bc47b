import { shareAsync } from 'expo-sharing';

import { sharingService } from '../../src/device/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('lets the system infer an unknown MIME type', async () => {
  await sharingService.shareFile('file:///a.bin', null);

  expect(shareAsync).toHaveBeenCalledWith('file:///a.bin', { mimeType: undefined });
});
