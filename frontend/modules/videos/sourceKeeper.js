import { backoffDelay } from '../../services/backoff';
import { onOnline } from '../../services/connection';
import { playableSource } from '../../services/videoTransport';

const STALL_MS = 8000;
const MAX_FAILURES = 5;
const SECONDS_MEANING_RECOVERED = 3;
const WAITING = { message: 'Waiting for a connection. The video will carry on from here.' };
const UNPLAYABLE = { message: 'This video cannot be played just now.', final: true };

// Keeps a working `source` in the store, and says in `trouble` why there is none.
export function createSourceKeeper(videoKey, { getState, setState }, dropPlayer) {
  let attempt = 0;
  let timer = null;
  let failures = 0;
  let stalls = 0;
  let stalledMs = 0;
  let playedSeconds = 0;

  function abandonAttempt() {
    clearTimeout(timer);
    attempt += 1;
  }

  async function load(misses = 0) {
    abandonAttempt();
    dropPlayer();
    const mine = attempt;
    stalledMs = playedSeconds = 0;
    setState(({ trouble }) => ({ loading: true, trouble: trouble?.final ? null : trouble }));
    try {
      const source = await playableSource(videoKey);
      // expo-video makes a new player only for a source that differs.
      if (mine === attempt) setState({ source: { ...source, attempt }, trouble: null });
    } catch (error) {
      if (mine !== attempt) return;
      if (!error.retryable) return giveUp({ message: error.message, final: true });
      setState({ trouble: WAITING });
      timer = setTimeout(() => load(misses + 1), backoffDelay(misses));
    }
  }

  const giveUp = (trouble) => setState({ trouble, playing: false, loading: false });

  function retry() {
    failures = 0;
    load();
  }

  return {
    retry,
    open() {
      if (!getState().source) load();
      const stopListening = onOnline(() => (getState().trouble || getState().loading) && retry());
      return () => {
        stopListening();
        abandonAttempt();
      };
    },
    replace() {
      dropPlayer();
      failures += 1;
      if (failures > MAX_FAILURES) return giveUp(UNPLAYABLE);
      setState({ loading: true });
      timer = setTimeout(load, failures === 1 ? 0 : backoffDelay(failures - 2));
    },
    // Whatever the viewer asks for gets a full set of tries.
    noteAsked() {
      failures = stalledMs = 0;
      if (getState().trouble?.final) load();
    },
    notePlayed(seconds) {
      stalledMs = 0;
      playedSeconds += seconds;
      if (playedSeconds > SECONDS_MEANING_RECOVERED) failures = stalls = 0;
    },
    // A dead connection can hang with no error. The wait doubles, so that a slow one gets its turn.
    noteWaiting(ms) {
      stalledMs += ms;
      if (stalledMs < STALL_MS * 2 ** stalls) return;
      stalls += 1;
      load();
    },
  };
}
