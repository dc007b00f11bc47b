import { createStore } from 'zustand/vanilla';

import type { AudioPlayer, PlaybackStatus } from '../../../services/audio';
import type { MediaItem } from '../media/mediaSource';

/** AVPlayer can keep buffering, without an error, when a range request meets an expired URL. */
export const STALL_TIMEOUT_MS = 15_000;

export type MediaPlayer = AudioPlayer;
export type PlaybackSource = Pick<MediaItem, 'url' | 'renewUrls'>;

export interface PlaybackSnapshot<Player> {
  state: 'paused' | 'loading' | 'playing' | 'failed';
  positionSec: number;
  /** Null before the first `play`, and between a failure and the next attempt. */
  player: Player | null;
}

/** The controllers that were asked to play and not yet to pause: at most one. */
const activeControllers = new Set<{ pause(): void }>();

export function pauseActivePlayback(): void {
  activeControllers.forEach((controller) => controller.pause());
}

/**
 * Plays one recording or video. It keeps its player for as long as that works, whatever URLs
 * arrive meanwhile. After a failure it renews the URL once and resumes from the same position.
 */
export class PlaybackController<Player extends MediaPlayer = MediaPlayer> {
  readonly store = createStore<PlaybackSnapshot<Player>>(() => ({
    state: 'paused',
    positionSec: 0,
    player: null,
  }));

  private source: PlaybackSource | null = null;
  private canRenew = false;
  private isLoaded = false;
  private pendingSeekCount = 0;
  private stallTimer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribe: (() => void) | undefined;

  constructor(private readonly createPlayer: (uri: string) => Player) {}

  play(source: PlaybackSource): void {
    pauseActivePlayback();
    activeControllers.add(this);
    this.source = source;
    this.canRenew = source.renewUrls !== null;
    if (!this.player) this.load(source.url);
    else if (this.isLoaded) this.player.play();
    else this.setState('loading');
  }

  pause(): void {
    activeControllers.delete(this);
    this.player?.pause();
    if (this.store.getState().state !== 'failed') this.setState('paused');
  }

  seekTo(positionSec: number): void {
    this.store.setState({ positionSec });
    if (this.player && this.isLoaded) void this.seekPlayer(this.player, positionSec);
  }

  /** Releases the player and returns to the initial state, ready for any source. */
  reset(): void {
    activeControllers.delete(this);
    this.unload();
    this.setState('paused');
    this.store.setState({ positionSec: 0 });
  }

  private get shouldPlay(): boolean {
    return activeControllers.has(this);
  }

  private get player(): Player | null {
    return this.store.getState().player;
  }

  private load(url: string | null): void {
    if (url === null) {
      this.setState('failed');
      return;
    }
    const player = this.createPlayer(url);
    this.store.setState({ player });
    this.setState('loading');
    this.unsubscribe = player.subscribe((status) => this.handleStatus(player, status));
    // From any other position, playback starts once the player has loaded and can seek.
    if (this.store.getState().positionSec === 0) player.play();
  }

  private unload(): void {
    const { player } = this;
    this.unsubscribe?.();
    this.unsubscribe = undefined;
    this.isLoaded = false;
    this.pendingSeekCount = 0;
    this.store.setState({ player: null });
    player?.release();
  }

  private handleStatus(player: Player, { state, positionSec }: PlaybackStatus): void {
    if (state === 'failed') {
      void this.recoverFromFailure();
    } else if (state === 'loading') {
      if (this.shouldPlay) this.setState('loading');
    } else if (!this.isLoaded) {
      void this.startPlayer(player);
    } else if (this.pendingSeekCount > 0) {
      // Until a seek completes, the player reports its previous position.
      if (state !== 'finished') this.setState(state);
    } else if (state === 'finished') {
      this.pause();
      this.seekTo(0);
    } else {
      this.store.setState({ positionSec });
      this.setState(state);
    }
  }

  private async startPlayer(player: Player): Promise<void> {
    this.isLoaded = true;
    const { positionSec } = this.store.getState();
    if (positionSec > 0) await this.seekPlayer(player, positionSec);
    if (this.player !== player || !this.shouldPlay) return;
    this.setState('playing');
    player.play();
  }

  private async seekPlayer(player: Player, positionSec: number): Promise<void> {
    this.pendingSeekCount += 1;
    try {
      await player.seekTo(positionSec);
      if (this.player === player) this.pendingSeekCount -= 1;
    } catch {
      if (this.player === player) await this.recoverFromFailure();
    }
  }

  private async recoverFromFailure(): Promise<void> {
    const { source } = this;
    const renewUrls = this.canRenew ? source?.renewUrls : null;
    this.canRenew = false;
    this.unload();
    if (!this.shouldPlay) return;

    this.setState('loading');
    const renewedUrls = await renewUrls?.().catch(() => null);
    const isSuperseded = this.source !== source || this.player !== null;
    if (this.shouldPlay && !isSuperseded) this.load(renewedUrls?.url ?? null);
  }

  private setState(state: PlaybackSnapshot<Player>['state']): void {
    if (state === this.store.getState().state) return;
    clearTimeout(this.stallTimer);
    if (state === 'loading' && this.canRenew) {
      this.stallTimer = setTimeout(() => {
        if (this.canRenew) void this.recoverFromFailure();
      }, STALL_TIMEOUT_MS);
    }
    this.store.setState({ state });
  }
}
