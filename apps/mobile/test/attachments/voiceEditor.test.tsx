import { screen } from '@testing-library/react-native';

import { POLL_INTERVAL_MS } from '../../src/features/attachments/editor/VoiceRecorder';
import { pressButton } from '../support/interactions';
import { renderEditor, waitUntilSheetCloses } from './renderEditor';

async function startRecording() {
  const editor = await renderEditor();
  await pressButton('Voice');
  await screen.findByRole('button', { name: 'Stop recording' });
  return editor;
}

it('shows the elapsed time', async () => {
  const { services } = await startRecording();

  services.audio.recordingStatus = { durationSec: 18.4, level: 0.5 };

  expect(await screen.findByText('0:18')).toBeOnTheScreen();
});

it('keeps a recording with its waveform', async () => {
  const editor = await startRecording();
  await editor.advanceTimers(3 * POLL_INTERVAL_MS);

  await pressButton('Keep');

  await editor.expectSavedAttachments([
    { kind: 'audio', uploadState: 'uploaded', meta: { waveform: expect.arrayContaining([0.5]) } },
  ]);
});

it('plays a recording before it is kept', async () => {
  const { services } = await startRecording();
  await pressButton('Stop recording');

  await pressButton('Play voice note');

  expect(services.audio.players[0].status.state).toBe('playing');
  expect(services.files.listPaths()).toEqual([]);
});

it('stops at 10 minutes', async () => {
  const { services } = await startRecording();

  services.audio.recordingStatus = { durationSec: 600, level: 0.5 };

  expect(await screen.findByText(/That’s the 10-minute limit/)).toBeOnTheScreen();
  expect(services.audio.isRecording).toBe(false);
});

it('saves the recording when the app goes to the background', async () => {
  const editor = await startRecording();

  await editor.setAppState('background');

  expect(await screen.findByText(/Recording stopped when you left/)).toBeOnTheScreen();
  expect(editor.services.files.listPaths()).toHaveLength(1);
});

it('does not add a kept recording again in the background', async () => {
  const editor = await startRecording();
  await pressButton('Keep');
  await waitUntilSheetCloses();

  await editor.setAppState('background');

  expect(editor.services.files.listPaths()).toHaveLength(1);
});

it('continues to record while it asks whether to discard', async () => {
  const { services } = await startRecording();

  await pressButton('Discard');

  expect(screen.getByText('Discard this recording?')).toBeOnTheScreen();
  expect(services.audio.isRecording).toBe(true);
});

it('discards a recording after confirmation', async () => {
  const { services } = await startRecording();
  await pressButton('Discard');

  await pressButton('Discard');
  await waitUntilSheetCloses();

  expect(services.audio.isRecording).toBe(false);
  expect([...services.files.bytesByUri.keys()]).toEqual([]);
});

it('can keep a recording after a failed save', async () => {
  const editor = await startRecording();
  editor.services.files.importError = new Error('No space left');
  await pressButton('Keep');
  await screen.findByText(/Couldn’t save that recording/);
  editor.services.files.importError = null;

  await pressButton('Keep');

  await editor.expectSavedAttachments([{ kind: 'audio' }]);
});

it('removes a kept recording after confirmation', async () => {
  const editor = await startRecording();
  await pressButton('Keep');
  await editor.expectSavedAttachments([{ uploadState: 'uploaded' }]);
  await waitUntilSheetCloses();

  await pressButton('Remove voice note');
  await pressButton('Remove');

  await editor.expectSavedAttachments([]);
});
