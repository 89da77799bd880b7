import { useRef } from 'react';

// Saves a new record under its fixed id. A try that timed out may have been stored, and the server
// would ignore what has changed in a repeat, so a repeat is followed by `amend(stored)`.
export function useCreateOnce() {
  const triedBefore = useRef(false);
  return async (create, amend) => {
    const isRepeat = triedBefore.current;
    triedBefore.current = true;
    const stored = await create();
    return isRepeat ? amend(stored) : stored;
  };
}
