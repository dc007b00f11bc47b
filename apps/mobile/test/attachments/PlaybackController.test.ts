import {
  pauseActivePlayback,
  PlaybackController,
  STALL_TIMEOUT_MS,
} from '../../src/features/attachments/playback/PlaybackController';
import { FakeAudioPlayer } from '../fakes/FakeAudioPlayer';

function createPlayback() {
  const players: FakeAudioPlayer[] = [];
  const controller = new PlaybackController((uri) => {
    players.push(new FakeAudioPlayer(uri));
    return players[players.length - 1];
  });
  const renewUrls = jest.fn(async () => ({ url: 'renewed', thumbnailUrl: null }));
  const source = { url: 'original', renewUrls };
  return { controller, players, source, getState: () => controller.store.getState().state };
}

async function updatePlayer(player: FakeAudioPlayer, status: Partial<FakeAudioPlayer['status']>) {
  player.updateStatus(status);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  pauseActivePlayback();
  jest.useRealTimers();
});

it('pauses the other controller when one starts', () => {
  const first = createPlayback();
  const second = createPlayback();
  first.controller.play(first.source);

  second.controller.play(second.source);

  expect([first.getState(), second.getState()]).toEqual(['paused', 'playing']);
});

it('keeps its player when it is resumed with a newer URL', () => {
  const { controller, players, source } = createPlayback();
  controller.play(source);
  controller.pause();

  controller.play({ ...source, url: 'newer' });

  expect(players.map(({ uri }) => uri)).toEqual(['original']);
});

it('resumes from the same position with a renewed URL after a failure', async () => {
  const { controller, players, source } = createPlayback();
  controller.play(source);
  await updatePlayer(players[0], { positionSec: 42 });

  await updatePlayer(players[0], { state: 'failed', positionSec: 0 });
  await updatePlayer(players[1], { state: 'paused' });

  expect(players[1]).toMatchObject({
    uri: 'renewed',
    status: { state: 'playing', positionSec: 42 },
  });
});

it('fails when the renewed URL fails too', async () => {
  const { controller, players, source, getState } = createPlayback();
  controller.play(source);
  await updatePlayer(players[0], { state: 'failed' });

  await updatePlayer(players[1], { state: 'failed' });

  expect(getState()).toBe('failed');
  expect(source.renewUrls).toHaveBeenCalledTimes(1);
});

it('fails when the renewal is rejected', async () => {
  const { controller, players, source, getState } = createPlayback();
  source.renewUrls.mockRejectedValue(new Error('Offline'));
  controller.play(source);

  await updatePlayer(players[0], { state: 'failed' });

  expect(getState()).toBe('failed');
});

it('stays paused when it is paused during a renewal', async () => {
  const { controller, players, source, getState } = createPlayback();
  controller.play(source);
  players[0].updateStatus({ state: 'failed' });

  controller.pause();
  await jest.advanceTimersByTimeAsync(0);

  expect(getState()).toBe('paused');
  expect(players).toHaveLength(1);
});

it('renews the URL of a player that stalls', async () => {
  const { controller, players, source } = createPlayback();
  controller.play(source);
  players[0].updateStatus({ state: 'loading' });

  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

  expect(players.map(({ uri }) => uri)).toEqual(['original', 'renewed']);
});

it('applies a seek that preceded the first play', async () => {
  const { controller, players, source } = createPlayback();
  controller.seekTo(12);

  controller.play(source);
  await updatePlayer(players[0], { state: 'paused' });

  expect(players[0].status).toEqual({ state: 'playing', positionSec: 12 });
});

it('rewinds when playback finishes', async () => {
  const { controller, players, source } = createPlayback();
  controller.play(source);

  await updatePlayer(players[0], { state: 'finished', positionSec: 30 });

  expect(controller.store.getState()).toMatchObject({ state: 'paused', positionSec: 0 });
});

it('releases its player on reset', () => {
  const { controller, players, source } = createPlayback();
  controller.play(source);

  controller.reset();

  expect(players[0].isReleased).toBe(true);
});
