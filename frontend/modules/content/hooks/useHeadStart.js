import { useCallback, useEffect, useState } from 'react';

const LONGEST_MS = 150;

// Gives `[running, end]`. Drawing a page holds up its video's loading, so the page waits a moment.
export function useHeadStart() {
  const [running, setRunning] = useState(true);
  const end = useCallback(() => setRunning(false), []);
  useEffect(() => {
    if (!running) return;
    const timer = setTimeout(end, LONGEST_MS);
    return () => clearTimeout(timer);
  }, [running, end]);
  return [running, end];
}
