import { fork } from 'node:child_process';
import { VideoRefusal } from './refusal.js';

// Video work runs in a child process, so that neither its CPU time, its memory nor a crash on a
// strange file can reach the event loop that delivers alerts. Settles once the child has gone.
export function runStep(name, paths, { signal, timeoutMs }) {
  signal?.throwIfAborted();
  const child = fork(new URL('./child.js', import.meta.url), [name, JSON.stringify(paths)], {
    // Collecting early halves the peak of a long copy.
    execArgv: ['--max-old-space-size=512', '--optimize-for-size'],
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    timeout: timeoutMs,
  });
  let reply = {};
  const dismiss = () => child.connected && child.disconnect();
  signal?.addEventListener('abort', dismiss);
  child.on('message', (message) => {
    reply = message;
    dismiss();
  });
  return new Promise((resolve, reject) => {
    child.on('error', reject);
    child.on('exit', (code, killedBy) => {
      signal?.removeEventListener('abort', dismiss);
      if (reply.result) resolve(reply.result);
      else if (reply.refusal) reject(new VideoRefusal(reply.refusal));
      else reject(new Error(reply.fault ?? `Video step ${name} ended with ${killedBy ?? code}`));
    });
  });
}
