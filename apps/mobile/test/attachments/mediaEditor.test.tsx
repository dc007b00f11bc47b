import { screen, waitFor } from '@testing-library/react-native';

import { RETRY_DELAYS_MS } from '../../src/features/uploads/UploadQueue';
import { pressButton } from '../support/interactions';
import { waitForServer } from '../support/waitForServer';
import { renderEditor } from './renderEditor';

const OVERSIZED_PHOTO = { sizeBytes: 26 * 1024 * 1024 };

describe('picking', () => {
  it('adds photos and videos from the library', async () => {
    const editor = await renderEditor();

    await editor.pickFromLibrary([{}, { kind: 'video' }]);

    await editor.expectSavedAttachments([
      { kind: 'photo', uploadState: 'uploaded' },
      { kind: 'video', uploadState: 'uploaded' },
    ]);
  });

  it('presents the picker only after the sheet has closed', async () => {
    const editor = await renderEditor();
    const { libraryMaxCounts } = editor.services.mediaPicker;

    await editor.pickFromLibrary([]);

    expect(libraryMaxCounts).toEqual([]);
    await waitFor(() => expect(libraryMaxCounts).toEqual([20]));
  });

  it.each([
    ['Take a photo', 'photo'],
    ['Record a video', 'video'],
  ])('opens the camera for "%s"', async (label, expectedKind) => {
    const { services } = await renderEditor();

    await pressButton('Photo');
    await pressButton(label);

    await waitFor(() => expect(services.mediaPicker.cameraKinds).toEqual([expectedKind]));
  });

  it('adds a file under its own name', async () => {
    const editor = await renderEditor();
    editor.services.documentPicker.queueSelection([{ fileName: '契約 #1 (copy).pdf' }]);

    await pressButton('File');

    expect(await screen.findByText('契約 #1 (copy).pdf')).toBeOnTheScreen();
  });

  it('explains a selection that cannot be read', async () => {
    const { services } = await renderEditor();
    services.documentPicker.queueError(new Error('Unreadable'));

    await pressButton('File');

    expect(await screen.findByText(/Couldn’t read that/)).toBeOnTheScreen();
  });
});

describe('denied permissions', () => {
  it.each([
    ['photos', ['Photo', 'Choose from library'], /Allow photo access/],
    ['camera', ['Photo', 'Take a photo'], /Allow camera access/],
    ['microphone', ['Voice'], /Allow microphone access/],
  ] as const)('links to Settings for %s', async (permission, buttonNames, expectedMessage) => {
    const { services } = await renderEditor();
    services.permissions.deny(permission);
    for (const name of buttonNames) await pressButton(name);
    await screen.findByText(expectedMessage);

    await pressButton('Settings');

    expect(services.linking.settingsOpenCount).toBe(1);
  });
});

describe('limits', () => {
  it.each([
    [OVERSIZED_PHOTO, /A photo can be up to 25 MB/],
    [{ kind: 'video', sizeBytes: 201 * 1024 * 1024 }, /A video can be up to 200 MB/],
    [{ kind: 'video', durationSec: 240 }, /A video can be up to 3 minutes/],
  ] as const)('explains why %j is refused', async (item, expectedMessage) => {
    const editor = await renderEditor();

    await editor.pickFromLibrary([item]);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('adds the acceptable items of a selection', async () => {
    const editor = await renderEditor();

    await editor.pickFromLibrary([{}, OVERSIZED_PHOTO, {}]);

    expect(await screen.findByText(/^Added 2 of 3\./)).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Remove Photo/ })).toHaveLength(2);
  });

  it('explains the attachment limit instead of recording', async () => {
    const editor = await renderEditor();
    await editor.setOnline(false);
    await editor.pickFromLibrary(new Array(20).fill({}));
    await screen.findByLabelText('Remove Photo 20 of 20');

    await pressButton('Voice');

    expect(screen.getByText(/A capsule holds up to 20 attachments/)).toBeOnTheScreen();
    expect(editor.services.audio.isRecording).toBe(false);
  });
});

describe('tiles', () => {
  it('shows that an upload is waiting for a connection', async () => {
    const editor = await renderEditor();
    await editor.setOnline(false);

    await editor.pickFromLibrary([{}]);

    expect(await screen.findByText('Waiting for a connection')).toBeOnTheScreen();
  });

  it('retries a failed upload on a tap', async () => {
    const editor = await renderEditor();
    editor.services.network.isServerReachable = false;
    await editor.pickFromLibrary([{}]);
    await screen.findByRole('button', { name: 'Photo 1 of 1, uploading' });
    for (const delayMs of RETRY_DELAYS_MS) await editor.advanceTimers(delayMs);
    await screen.findByText('Tap to retry');
    editor.services.network.isServerReachable = true;

    await pressButton('Photo 1 of 1, upload failed. Retry');

    await editor.expectSavedAttachments([{ kind: 'photo', uploadState: 'uploaded' }]);
  });

  it('shows the server’s reason for a refused file, without a retry', async () => {
    const editor = await renderEditor();

    await editor.pickFromLibrary([{ bytes: new TextEncoder().encode('Not a photo') }]);

    expect(
      await waitForServer(() => screen.getByText(/^That photo is (damaged|in a format)/)),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Tap to retry')).not.toBeOnTheScreen();
  });

  it('previews a photo in the viewer', async () => {
    const editor = await renderEditor();
    await editor.pickFromLibrary([{}, {}]);

    await pressButton(/^Photo 2 of 2/);

    expect(screen.getByRole('heading', { name: '2 of 2' })).toBeOnTheScreen();
  });

  it('keeps a draft’s photo out of the disk cache', async () => {
    const editor = await renderEditor();

    await editor.pickFromLibrary([{}]);

    const image = await screen.findByTestId('thumbnail-image', { includeHiddenElements: true });
    expect(image.props.cachePolicy).toBe('memory');
  });

  it('removes a photo', async () => {
    const editor = await renderEditor();
    await editor.pickFromLibrary([{}]);
    await editor.expectSavedAttachments([{ uploadState: 'uploaded' }]);

    await pressButton('Remove Photo 1 of 1');

    await editor.expectSavedAttachments([]);
  });
});
