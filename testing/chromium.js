import { execSync } from 'node:child_process';

// The system's Chromium, because Playwright's own build does not play H.264.
export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim(),
};
