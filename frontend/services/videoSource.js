import { playableSource } from './videoTransport';

const FRESH_MS = 10_000;
let early = null;

// Called at the tap on a card, so that the source is asked for alongside the item, not after it.
export function anticipateVideo(key) {
  early = { key, at: Date.now(), source: playableSource(key).catch(() => null) };
}

export async function videoSource(key) {
  const asked = early?.key === key && Date.now() - early.at < FRESH_MS ? early.source : null;
  early = null;
  return (await asked) ?? playableSource(key);
}
