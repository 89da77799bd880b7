import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { watchNetwork } from './network';

onlineManager.setEventListener(watchNetwork);

export const isOnline = () => onlineManager.isOnline();
export const useOnline = () => useSyncExternalStore(onlineManager.subscribe, isOnline);
export const onOnline = (listener) => onlineManager.subscribe((online) => online && listener());

// For what cannot wait in the outbox: requireConnection('Posting').
export function requireConnection(activity) {
  if (isOnline()) return;
  const message = `${activity} needs a connection. What you entered is kept here.`;
  throw Object.assign(new Error(message), { retryable: true });
}
