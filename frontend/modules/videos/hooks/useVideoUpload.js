import { useEffect, useRef, useState } from 'react';
import { validateVideoFile } from '../../../../domain/videos.js';
import { requireConnection } from '../../../services/connection';
import { sendVideo } from '../../../services/videoTransport';

// `picked` with `fraction` is an upload under way; with `error`, one that can be tried again.
export function useVideoUpload(onUploaded) {
  const [state, setState] = useState({});
  const running = useRef(null);
  // An upload outlasts many renders of the editor.
  const latestOnUploaded = useRef(onUploaded);
  useEffect(() => {
    latestOnUploaded.current = onUploaded;
  });
  useEffect(() => () => running.current?.abort(), []);

  async function send(picked) {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;
    const onProgress = (fraction) => signal.aborted || setState({ picked, fraction });
    try {
      requireConnection('Uploading');
      onProgress(0);
      const { key } = await sendVideo(picked, { signal, onProgress });
      if (signal.aborted) return;
      running.current.abort();
      setState({});
      latestOnUploaded.current(key);
    } catch (error) {
      if (signal.aborted) return;
      running.current.abort();
      setState({ picked: error.retryable ? picked : null, error: error.message });
    }
  }

  async function choose(picker) {
    try {
      const picked = await picker();
      if (!picked) return;
      const { file: error } = validateVideoFile(picked);
      if (error) setState({ error });
      else send(picked);
    } catch {
      setState({ error: 'That file could not be opened as a video. Choose another.' });
    }
  }

  function cancel() {
    running.current.abort();
    setState({});
  }

  const uploading = state.fraction !== undefined;
  return { ...state, uploading, choose, cancel, retry: () => send(state.picked) };
}
