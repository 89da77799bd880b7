// Runs one step in a process of its own; see runStep.js.
import { constants, setPriority } from 'node:os';
import { VideoRefusal } from './refusal.js';
import { cover, inspect, prepare } from './steps.js';

const steps = { cover, inspect, prepare };
const [name, paths] = process.argv.slice(2);

// The channel also closes when the server is killed, so ffmpeg never outlives it.
const stop = new AbortController();
function leave() {
  stop.abort();
  process.exit();
}
process.on('disconnect', leave).on('SIGTERM', leave);
if (!process.connected) leave();

// ffmpeg inherits this. Inspection is brief and a doctor is waiting for it.
if (name !== 'inspect') setPriority(constants.priority.PRIORITY_BELOW_NORMAL);

try {
  process.send({ result: await steps[name](JSON.parse(paths), stop.signal) });
} catch (error) {
  process.send(
    error instanceof VideoRefusal ? { refusal: error.message } : { fault: error.message },
  );
}
