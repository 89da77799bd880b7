import { useEffect, useState } from 'react';
import { userStorage } from '../../../services/userStorage';

const DEFAULTS = { speed: 1, captions: true };

// Storage that fails only means that a choice is not remembered.
export function usePlayerSettings() {
  const [storage] = useState(() => userStorage('video-player'));
  const [chosen, setChosen] = useState({});
  useEffect(() => {
    storage.read().then(
      (stored) => stored && setChosen((since) => ({ ...stored, ...since })),
      () => {},
    );
  }, [storage]);

  function change(changes) {
    setChosen({ ...chosen, ...changes });
    storage.write({ ...chosen, ...changes }).catch(() => {});
  }
  return { ...DEFAULTS, ...chosen, change };
}
