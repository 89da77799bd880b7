// Remakes pictures/ from the drawings that the articles name. Needs ffmpeg with librsvg.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { CREAM, drawings } from '../drawings.js';
import { ARTICLES } from './index.js';

const here = (path) => fileURLToPath(new URL(path, import.meta.url));
const names = Object.entries(ARTICLES).flatMap(([name, { cover }]) => [
  cover,
  ...readFileSync(here(`${name}.md`), 'utf8').match(/(?<=\]\()\w+(?=\))/g),
]);

for (const name of names) {
  const input = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="540" font-family="Liberation Sans, sans-serif">
    <rect width="960" height="540" fill="${CREAM}"/>
    <circle cx="120" cy="500" r="190" fill="#E07A5F" opacity=".25"/>
    <circle cx="880" cy="40" r="170" fill="#1B4D3E" opacity=".14"/>
    <circle cx="480" cy="270" r="235" fill="#FFFFFF"/>
    <g transform="translate(307 97) scale(1.15)">${drawings[name]}</g>
  </svg>`;
  execFileSync(
    'ffmpeg',
    [
      '-loglevel',
      'error',
      '-y',
      '-f',
      'svg_pipe',
      '-frame_size',
      String(input.length),
      '-i',
      '-',
      here(`pictures/${name}.png`),
    ],
    { input },
  );
}
