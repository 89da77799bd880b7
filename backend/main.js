import { runCommand, serve } from './serve.js';
import { readSettings } from './settings.js';

await runCommand(() => serve(readSettings(process.env)));
