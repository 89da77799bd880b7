// Installs what is missing and, given "web", rebuilds the web app when its sources are newer.
import { buildWebIfStale, FRONTEND, installIfStale, ROOT } from './checkout.js';

installIfStale(ROOT);
installIfStale(FRONTEND);
if (process.argv[2] === 'web') await buildWebIfStale();
