import { useRef } from 'react';
import { newId } from '../services/ids';

// Sends a draft with an id that lasts until it is accepted. A retry is then stored once, and an
// edited draft is never mistaken for a repeat.
export function useDraftId(send) {
  const unconfirmed = useRef(null);
  return async (draft) => {
    const words = JSON.stringify(draft);
    if (unconfirmed.current?.words !== words) unconfirmed.current = { words, id: newId() };
    const reply = await send({ ...draft, id: unconfirmed.current.id });
    unconfirmed.current = null;
    return reply;
  };
}
