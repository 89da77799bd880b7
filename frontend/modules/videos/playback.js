import { createStore } from 'zustand';
import { wasPlayed } from '../../../domain/playback.js';
import { mergeRanges } from '../../../domain/progress.js';
import { knownSource } from '../../services/videoTransport';
import { createSourceKeeper } from './sourceKeeper';

const TICK_MS = 250;
const REPORT_EVERY_MS = 10_000;
const REPORT_AFTER_SEEK_MS = 300;
const SEEK_SETTLES_MS = 1500;
const IDLE_TICKS_MEANING_PAUSED = 4;

// What the viewer asked for and has seen. It outlives each expo-video player, so that a new one,
// made after a dropped connection or an expired ticket, carries on at the same second.
export function createPlayback({ video, start, onProgress }) {
  const duration = video.durationSeconds;
  const store = createStore(() => ({
    position: start,
    playing: false,
    loading: true,
    touched: false,
    source: knownSource(video),
    trouble: null,
  }));
  const { getState: get, setState: set } = store;
  const keeper = createSourceKeeper(video.key, store, () => (player = null));
  let player = null;
  let placed = false;
  let speed = 1;
  let watched = [];
  let sampledAt = 0;
  let soughtAt = 0;
  let idleTicks = 0;
  let reportTimer = null;

  function report() {
    if (!reportTimer) return;
    clearTimeout(reportTimer);
    reportTimer = null;
    onProgress({ position: get().position, watched });
  }

  function moveTo(position, reportWithinMs) {
    set({ position });
    reportTimer ??= setTimeout(report, reportWithinMs);
  }

  function sample(to = player?.currentTime) {
    const [from, now] = [get().position, Date.now()];
    const elapsedSeconds = (now - sampledAt) / 1000;
    sampledAt = now;
    if (!player || !placed || !get().playing || Math.abs(to - from) < 0.01) return;
    if (wasPlayed({ from, to, elapsedSeconds, speed })) {
      watched = mergeRanges([...watched, [from, to]], duration);
      keeper.notePlayed(to - from);
    } else if (now - soughtAt < SEEK_SETTLES_MS) {
      // A phone's player reports the old second until its seek is done.
      return;
    }
    moveTo(Math.min(to, duration), REPORT_EVERY_MS);
  }

  function tick() {
    if (!get().playing) return;
    sample();
    // Not playing though able to: a call came in, or the headphones came out.
    idleTicks = player && !get().loading && !player.playing ? idleTicks + 1 : 0;
    if (idleTicks >= IDLE_TICKS_MEANING_PAUSED) pause();
    else if (player) keeper.noteWaiting(TICK_MS);
  }

  function place() {
    soughtAt = Date.now();
    if (player) player.currentTime = get().position;
  }

  // Setting the rate starts an iOS player, so it is set only along with play.
  function drive() {
    if (!player || !get().playing) return;
    sampledAt = Date.now();
    player.playbackRate = speed;
    player.play();
  }

  function play() {
    if (get().position >= duration) seek(0);
    idleTicks = 0;
    keeper.noteAsked();
    set({ playing: true, touched: true });
    drive();
  }

  function pause() {
    sample();
    player?.pause();
    set({ playing: false });
    report();
  }

  function seek(second) {
    sample();
    clearTimeout(reportTimer);
    reportTimer = null;
    keeper.noteAsked();
    set({ touched: true });
    moveTo(Math.min(Math.max(second, 0), duration), REPORT_AFTER_SEEK_MS);
    place();
  }

  function onStatus({ status }) {
    if (status === 'error') return keeper.replace();
    set({ loading: status === 'loading' });
    if (status !== 'readyToPlay' || placed) return;
    // Android forgets a seek made before the video has loaded.
    if (Math.abs(player.currentTime - get().position) > 0.5) place();
    placed = true;
  }

  function onEnd() {
    if (!get().playing) return;
    sample(duration);
    moveTo(duration, 0);
    set({ playing: false });
    player.pause();
    report();
  }

  function attach(next) {
    player = next;
    placed = false;
    const listeners = {
      statusChange: onStatus,
      playToEnd: onEnd,
      // Headphone and lock-screen buttons reach the player directly.
      playingChange: ({ isPlaying }) => isPlaying && set({ playing: true, touched: true }),
    };
    const subscriptions = Object.entries(listeners).map(([event, listener]) =>
      next.addListener(event, (payload) => player === next && listener(payload)),
    );
    if (get().position > 0) place();
    drive();
    if (['readyToPlay', 'error'].includes(next.status)) onStatus(next);
    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      player = null;
    };
  }

  function open() {
    const ticker = setInterval(tick, TICK_MS);
    const closeKeeper = keeper.open();
    return () => {
      clearInterval(ticker);
      closeKeeper();
      report();
    };
  }

  return {
    store,
    duration,
    open,
    attach,
    pause,
    seek,
    report,
    retry: keeper.retry,
    toggle: () => (get().playing ? pause() : play()),
    skip: (seconds) => seek(get().position + seconds),
    setSpeed(value) {
      sample();
      speed = value;
      drive();
    },
    // A fresher place, from another device, is taken until the viewer touches the controls.
    suggestStart(position) {
      if (get().touched || position === get().position) return;
      set({ position });
      place();
    },
  };
}
