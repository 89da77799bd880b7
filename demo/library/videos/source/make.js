// Remakes the sample videos and their captions. Needs espeak-ng, and ffmpeg with librsvg.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { stringifySync } from 'subtitle';
import { CREAM, drawings, GREEN, WINE } from '../../drawings.js';
import { lessons } from './lessons.js';

const PAUSE_SECONDS = 0.6;
const scratch = mkdtempSync(join(tmpdir(), 'sample-videos-'));
const run = (program, ...args) => execFileSync(program, args, { cwd: scratch, encoding: 'utf8' });
const ffmpeg = (...args) => run('ffmpeg', '-loglevel', 'error', '-y', ...args);
const write = (name, text) => writeFileSync(join(scratch, name), text);

// The lower part stays empty, for the captions.
function slideSvg({ drawing, heading, points }) {
  const rows = (lines, top, step, style) =>
    lines
      .map((text, row) => `<text x="430" y="${top + row * step}" ${style}>${text}</text>`)
      .join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="540" font-family="Liberation Sans, sans-serif">
    <rect width="960" height="540" fill="${CREAM}"/>
    <rect width="960" height="52" fill="${WINE}"/>
    <text x="480" y="36" font-size="28" text-anchor="middle" fill="#FFFFFF">Model-written sample. No clinician has reviewed it.</text>
    <rect x="50" y="86" width="340" height="340" rx="32" fill="#FFFFFF"/>
    <g transform="translate(70 106)">${drawings[drawing]}</g>
    ${rows(heading, 170, 64, `font-size="54" font-weight="bold" fill="${WINE}"`)}
    ${rows(points, 182 + heading.length * 64, 58, `font-size="42" fill="${GREEN}"`)}
  </svg>`;
}

function speak(text, file) {
  run('espeak-ng', '-v', 'en-gb', '-s', '140', '-w', 'voice.wav', text);
  ffmpeg('-i', 'voice.wav', '-af', `apad=pad_dur=${PAUSE_SECONDS}`, file);
  return Number(
    run('ffprobe', '-v', 'error', '-show_entries', 'format=duration', '-of', 'csv=p=0', file),
  );
}

for (const [name, slides] of Object.entries(lessons)) {
  const cues = [];
  let pictures = '';
  let sounds = '';
  let elapsed = 0;
  slides.forEach((slide, index) => {
    write('slide.svg', slideSvg(slide));
    ffmpeg('-i', 'slide.svg', `${index}.png`);
    for (const text of slide.speech) {
      const sound = `${cues.length}.wav`;
      const seconds = speak(text, sound);
      const [start, end] = [elapsed, elapsed + seconds - 0.1].map((at) => Math.round(at * 1000));
      cues.push({ type: 'cue', data: { start, end, text } });
      pictures += `file ${index}.png\nduration ${seconds}\n`;
      sounds += `file ${sound}\n`;
      elapsed += seconds;
    }
  });
  write('pictures.txt', `${pictures}file ${slides.length - 1}.png\n`);
  write('sounds.txt', sounds);
  const target = fileURLToPath(new URL(`../${name}`, import.meta.url));
  ffmpeg(
    ...['-f', 'concat', '-i', 'pictures.txt', '-f', 'concat', '-i', 'sounds.txt'],
    ...['-vf', 'fps=10,scale=out_color_matrix=bt709,format=yuv420p', '-colorspace', 'bt709'],
    ...['-c:v', 'libx264', '-tune', 'stillimage', '-crf', '28', '-g', '50', '-t', String(elapsed)],
    ...['-c:a', 'aac', '-b:a', '32k', '-movflags', '+faststart', `${target}.mp4`],
  );
  writeFileSync(`${target}.vtt`, stringifySync(cues, { format: 'WebVTT' }));
}
rmSync(scratch, { recursive: true });
