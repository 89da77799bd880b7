import { createContext, useContext, useLayoutEffect, useRef } from 'react';
import { useLayer } from './Layer';

export const DecideInRow = createContext(null);

// Gives `decide(outcome, action)`, for an action that takes its card away. In a list, the card
// keeps its place and says `outcome`. Elsewhere, what comes up in its place ignores the next tap.
export function useDecision() {
  const decideInRow = useContext(DecideInRow);
  const { unsettle } = useLayer();
  const decided = useRef(false);
  useLayoutEffect(
    () => () => {
      if (decided.current) unsettle();
    },
    [unsettle],
  );
  function decideAlone(_outcome, action) {
    decided.current = true;
    return action();
  }
  return decideInRow ?? decideAlone;
}
