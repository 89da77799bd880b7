// Runs one step in a process of its own; see runStep.js.
import { setPriority } from 'node:os';
import { VideoRefusal } from './refusal.js';
import { inspect, prepare } from './steps.js';

const steps = { inspect, prepare };
const [name, paths] = process.argv.slice(2);

// The channel also closes when the server is killed, so ffmpeg never outlives it.
const stop = new AbortController();
process.on('disconnect', () => {
  stop.abort();
  process.exit();
});

// ffmpeg inherits this. Inspection is brief and a doctor is waiting for it.
if (name === 'prepare') setPriority(19);

try {
  process.send({ result: await steps[name](JSON.parse(paths), stop.signal) });
} catch (error) {
  process.send(
    error instanceof VideoRefusal ? { refusal: error.message } : { fault: error.message },
  );
}
