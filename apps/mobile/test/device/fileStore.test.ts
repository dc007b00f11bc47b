// Runs on expo-file-system's own in-memory mock of its native module.
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import ImageCropPicker from 'react-native-image-crop-picker';

import { fileStore } from '../../src/device/fileStore';
import { describeOnPlatform } from './describeOnPlatform';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('react-native-image-crop-picker', () => ({ clean: jest.fn() }));

const DOWNLOAD_URL = 'https://capsule.test/media/1';

function createFile(uri: string) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(Uint8Array.of(10, 11, 12, 13, 14));
  return file;
}

function createCacheFile(path: string) {
  return createFile(Paths.join(Paths.cache, path));
}

function importSampleFile(path: string) {
  return fileStore.importFile(createCacheFile('picked.bin').uri, path);
}

afterEach(() => jest.restoreAllMocks());

describe('importFile', () => {
  it('returns the size of the copy in a new directory', async () => {
    expect(await importSampleFile('new/directory/a.bin')).toBe(5);
  });

  it('keeps the source', async () => {
    const source = createCacheFile('kept.bin');

    await fileStore.importFile(source.uri, 'copy.bin');

    expect(source.exists).toBe(true);
  });
});

describe('readBytes', () => {
  it.each([
    { offset: 1, length: 2, expectedBytes: [11, 12] },
    { offset: 3, length: 100, expectedBytes: [13, 14] },
  ])('reads $length bytes at most from $offset', async ({ offset, length, expectedBytes }) => {
    await importSampleFile('range.bin');

    expect([...(await fileStore.readBytes('range.bin', offset, length))]).toEqual(expectedBytes);
  });
});

describe('deletePath', () => {
  it.each(['drafts/a.bin', 'drafts'])('deletes %s', async (path) => {
    await importSampleFile('drafts/a.bin');

    await fileStore.deletePath(path);

    expect(await fileStore.hasFile('drafts/a.bin')).toBe(false);
  });

  it('accepts a missing path', async () => {
    await expect(fileStore.deletePath('missing')).resolves.toBeUndefined();
  });
});

describe('listFiles', () => {
  it('returns the paths of the files directly in a directory', async () => {
    await importSampleFile('listed/a.bin');
    await importSampleFile('listed/nested/b.bin');

    expect(await fileStore.listFiles('listed')).toEqual(['listed/a.bin']);
  });

  it('returns no paths for a missing directory', async () => {
    expect(await fileStore.listFiles('missing')).toEqual([]);
  });
});

describe('deleteTemporaryFile', () => {
  it('deletes a file in the cache directory', async () => {
    const file = createCacheFile('Audio/a.m4a');

    await fileStore.deleteTemporaryFile(file.uri);

    expect(file.exists).toBe(false);
  });

  it('keeps an original in the photo library', async () => {
    const file = createFile('file:///sdcard/DCIM/a.mp4');

    await fileStore.deleteTemporaryFile(file.uri);

    expect(file.exists).toBe(true);
  });

  describeOnPlatform('ios', () => {
    it('deletes a file in the tmp directory of the container', async () => {
      const file = createFile(Paths.join(Paths.document.parentDirectory, 'tmp', 'Inbox', 'a.pdf'));

      await fileStore.deleteTemporaryFile(file.uri);

      expect(file.exists).toBe(false);
    });
  });
});

describe('clearDownloads', () => {
  it('deletes a download', async () => {
    const uri = await fileStore.downloadToCache(DOWNLOAD_URL, 'a.pdf');

    await fileStore.clearDownloads();

    expect(new File(uri).exists).toBe(false);
  });
});

describe('downloadToCache', () => {
  it('encodes the characters that java.net.URI rejects', async () => {
    const uri = await fileStore.downloadToCache(DOWNLOAD_URL, 'a/b [1] | 100% #?.pdf');

    expect(uri.split('/').at(-1)).toBe('a_b%20%5B1%5D%20%7C%20100%25%20%23%3F.pdf');
  });

  it('returns distinct URIs for two downloads of one name', async () => {
    const firstUri = await fileStore.downloadToCache(DOWNLOAD_URL, 'a.pdf');

    expect(await fileStore.downloadToCache(DOWNLOAD_URL, 'a.pdf')).not.toBe(firstUri);
  });

  it('leaves no file after a failure', async () => {
    await fileStore.clearCaches();
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('status 403'));

    await expect(fileStore.downloadToCache(DOWNLOAD_URL, 'a.pdf')).rejects.toThrow('status 403');

    expect(new Directory(Paths.cache, 'downloads').list()).toEqual([]);
  });
});

describe('clearCaches', () => {
  it.each(['downloads/1/a.pdf', 'ExpoAudio/a.m4a', 'react-native-image-crop-picker/a.jpg'])(
    'deletes %s',
    async (path) => {
      const file = createCacheFile(path);

      await fileStore.clearCaches();

      expect(file.exists).toBe(false);
    },
  );

  it('keeps the cache files of other libraries', async () => {
    const font = createCacheFile('ExponentAsset-1.ttf');

    await fileStore.clearCaches();

    expect(font.exists).toBe(true);
  });

  it('clears cached images', async () => {
    await fileStore.clearCaches();

    expect(Image.clearDiskCache).toHaveBeenCalled();
  });

  describeOnPlatform('android', () => {
    it('does not trigger the picker’s storage permission prompt', async () => {
      await fileStore.clearCaches();

      expect(ImageCropPicker.clean).not.toHaveBeenCalled();
    });
  });

  describeOnPlatform('ios', () => {
    it('clears the picker’s temporary directory', async () => {
      await fileStore.clearCaches();

      expect(ImageCropPicker.clean).toHaveBeenCalled();
    });
  });
});
