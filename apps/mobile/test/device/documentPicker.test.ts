import { pick } from '@react-native-documents/picker';

import { documentPicker } from '../../src/device/documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: { allFiles: '*/*' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));

const pickMock = pick as jest.Mock;

it('returns the name, type and size of a document', async () => {
  pickMock.mockResolvedValue([
    { uri: 'content://documents/7', name: 'Menu.pdf', type: 'application/pdf', size: 900 },
  ]);

  expect(await documentPicker.pickDocuments()).toEqual({
    status: 'picked',
    items: [
      {
        uri: 'content://documents/7',
        fileName: 'Menu.pdf',
        mimeType: 'application/pdf',
        sizeBytes: 900,
      },
    ],
  });
});

it.each([null, 0])('reports a size of %p as unknown', async (size) => {
  pickMock.mockResolvedValue([{ uri: 'content://documents/7', name: null, type: null, size }]);

  expect(await documentPicker.pickDocuments()).toMatchObject({ items: [{ sizeBytes: null }] });
});

it('converts a cancellation to a result', async () => {
  pickMock.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickDocuments()).toEqual({ status: 'cancelled' });
});

it('rejects for any other failure', async () => {
  pickMock.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(documentPicker.pickDocuments()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});
