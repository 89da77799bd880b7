import { useEffect, useState } from 'react';

const PAUSE_MS = 250;

// `box` is for a SearchBox; `q` follows it once typing pauses, and is undefined when blank.
export function useSearch() {
  const [text, setText] = useState('');
  const [q, setQ] = useState();
  useEffect(() => {
    const timer = setTimeout(() => setQ(text.trim() || undefined), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return { q, box: { value: text, onChange: setText } };
}
