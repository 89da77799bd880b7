import { useState } from 'react';

// Runs an async action and keeps its failure for the screen to show.
export function useAction(action) {
  const [state, setState] = useState({ busy: false, error: null });
  async function run(...args) {
    setState({ busy: true, error: null });
    try {
      await action(...args);
      setState({ busy: false, error: null });
    } catch (error) {
      setState({ busy: false, error });
    }
  }
  return { ...state, run };
}
