// Calls `listener(key, text)` when another tab stores a value, or with null when it removes one.
export function onOtherTabWrite(listener) {
  const onStorage = ({ key, newValue }) => key && listener(key, newValue);
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}

// Locks are missing on plain http. Two tabs may then send one entry, which the server stores once.
export const inTurnWithOtherTabs = (name, work) =>
  navigator.locks ? navigator.locks.request(name, work) : work();
