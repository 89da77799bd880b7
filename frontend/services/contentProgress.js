import { createStore } from 'zustand';
import {
  applyProgress,
  courseProgress,
  NO_PROGRESS,
  summariseProgress,
} from '../../domain/progress.js';
import { discard, enqueue, useOutboxStore } from './outbox';
import { currentUser } from './session';

const LANE = 'progress';

// What this device has seen since the app started, so that screens need not wait for the server.
const seenHere = createStore(() => ({}));

const seenKey = (item) => `${currentUser().id} ${item.id} ${item.videoKey}`;
const seenOf = (item) => seenHere.getState()[seenKey(item)];
const progressUrl = (item) => `/content/${item.id}/progress`;
const understoodUrl = (item) => `/content/${item.id}/understood`;
const laneEntries = () => useOutboxStore.getState().entries.filter(({ lane }) => lane === LANE);

export function onProgressChange(listener) {
  const stops = [seenHere, useOutboxStore].map((store) => store.subscribe(listener));
  return () => stops.forEach((stop) => stop());
}

// The server's progress, with what this device has seen and what waits in the outbox.
export function currentProgress(item) {
  const entries = laneEntries();
  const unsent = entries.filter(({ url }) => url === progressUrl(item)).map(({ data }) => data);
  const updates = [...unsent, seenOf(item)].filter(Boolean);
  const understood = entries.find(({ url }) => url === understoodUrl(item));
  const known = {
    ...item.progress,
    opened: item.progress.opened || updates.length > 0,
    understoodAt: understood?.meta.at ?? item.progress.understoodAt,
  };
  if (item.kind === 'course') {
    const lessons = item.lessons?.map(currentProgress);
    return { ...known, ...(lessons && courseProgress(lessons)) };
  }
  const merged = updates.reduce((sum, update) => applyProgress(sum, update, item.length), known);
  const { fraction, finished } = summariseProgress(merged, item.length);
  return { ...known, ...merged, fraction, finished: finished || known.finished };
}

// Without a position, it leaves the place alone.
export function noteProgress(item, { position, watched }) {
  const at = position === undefined ? null : new Date().toISOString();
  const before = seenOf(item) ?? NO_PROGRESS;
  const after = applyProgress(before, { position: position ?? 0, watched, at }, item.length);
  seenHere.setState({ [seenKey(item)]: after });
}

// One entry per item waits in the outbox, however long the phone is offline.
export function queueProgress(item, { quiet }) {
  const url = progressUrl(item);
  const waiting = laneEntries().find((entry) => entry.url === url && entry.state === 'pending');
  const seen = seenOf(item);
  const data = applyProgress(waiting?.data ?? NO_PROGRESS, seen, item.length);
  const entry = { lane: LANE, method: 'put', url, data, replaces: waiting?.id };
  return enqueue({ ...entry, quiet: quiet && !waiting?.resources.length });
}

export function markUnderstood(item) {
  const meta = { at: new Date().toISOString() };
  return enqueue({ lane: LANE, method: 'put', url: understoodUrl(item), data: {}, meta });
}

// Progress is refused only when its item has been taken down, which leaves nothing to correct.
export function discardRefusedProgress() {
  for (const { id, state } of laneEntries()) if (state === 'failed') discard(id).catch(() => {});
}
