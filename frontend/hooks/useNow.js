import { useEffect, useState } from 'react';
import { onForeground } from '../services/foreground';

// The time in milliseconds, for screens whose content turns with the clock.
export function useNow(everyMs = 30_000) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = () => setNow(Date.now());
    const timer = setInterval(tick, everyMs);
    const stopWatching = onForeground(tick);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [everyMs]);
  return now;
}
