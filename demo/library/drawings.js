// Pictures for the sample videos and articles: SVG fragments on a 300 by 300 square.
export const WINE = '#690B22';
export const GREEN = '#1B4D3E';
export const CREAM = '#F1E3D3';
const CORAL = '#E07A5F';
const RED = '#C62828';
const SKIN = '#DDA67F';

const line = (path, colour, width) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
const box = (x, y, width, height, radius, fill) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
const disc = (x, y, radius, fill) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
const label = (x, y, size, fill, words) =>
  `<text x="${x}" y="${y}" font-size="${size}" font-weight="bold" text-anchor="middle" fill="${fill}">${words}</text>`;
const drop = (x, y) => `<path d="M${x} ${y}c32 42 22 58 0 58s-32-16 0-58z" fill="#4C93B8"/>`;

const glass = (x) =>
  `<path d="M${x} 110h110l-14 150h-82z" fill="#BFE0F0"/><path d="M${x + 5} 160h100l-9 100h-82z" fill="#4C93B8"/>`;

const forearm =
  line('M50 190H225', SKIN, 62) +
  line('M225 180h50M225 196h54M225 210h44M222 174l26-26', SKIN, 17) +
  box(8, 152, 46, 76, 10, GREEN);
const fistula = forearm + line('M72 192q22-22 44 0t44 0t40-2', WINE, 10);
const cuff = box(75, 148, 95, 84, 12, WINE) + box(90, 166, 65, 12, 6, CORAL);

export const drawings = {
  monitor:
    line('M85 215q-15 60 60 55t95-25', GREEN, 7) +
    box(25, 30, 175, 190, 24, WINE) +
    box(43, 48, 139, 122, 12, '#FFFFFF') +
    label(112, 102, 50, GREEN, '128') +
    label(112, 154, 50, GREEN, '78') +
    disc(112, 195, 14, CORAL) +
    box(215, 135, 70, 112, 14, GREEN) +
    box(227, 155, 46, 12, 6, CORAL),
  clock:
    disc(150, 150, 122, WINE) +
    disc(150, 150, 106, '#FFFFFF') +
    `<path d="M150 150V44a106 106 0 0 1 53 14z" fill="${CORAL}"/>` +
    line('M150 82v68l40-68', GREEN, 9) +
    label(150, 212, 38, GREEN, '5 min'),
  seated:
    line('M55 100V280M55 208h85v72', CORAL, 11) +
    line('M150 160h130M265 160v120', CORAL, 11) +
    line('M90 186h82v86h26', WINE, 25) +
    line('M88 108v64', GREEN, 46) +
    line('M98 108l42 36h66', SKIN, 19) +
    line('M104 113l18 15', WINE, 27) +
    disc(90, 52, 28, SKIN),
  cuff:
    line('M50 190H270', SKIN, 62) +
    box(8, 152, 46, 76, 10, GREEN) +
    cuff +
    line('M150 150q10-50 60-45', GREEN, 7) +
    box(195, 45, 85, 90, 14, WINE) +
    box(206, 57, 63, 45, 7, '#FFFFFF'),
  twoReadings:
    box(65, 15, 170, 270, 26, WINE) +
    box(77, 35, 146, 230, 14, '#FFFFFF') +
    label(150, 88, 32, GREEN, '130/80') +
    label(150, 138, 32, GREEN, '126/78') +
    line('M95 228l36-30l36 16l38-34', CORAL, 9),
  warning:
    `<path d="M150 40L275 255H25z" fill="${RED}" stroke="${RED}" stroke-width="24" stroke-linejoin="round"/>` +
    line('M150 115v68', '#FFFFFF', 22) +
    disc(150, 224, 13, '#FFFFFF'),
  fistula,
  feel:
    fistula +
    line('M126 78v88M148 78v92', '#C68A5F', 20) +
    box(112, 28, 72, 78, 26, '#C68A5F') +
    line('M88 112q-14 16 0 32M66 100q-24 24-4 44M186 122q10 12 0 24', CORAL, 7),
  wash: fistula + drop(90, 70) + drop(150, 35) + drop(205, 70),
  noCuff:
    forearm +
    cuff +
    `<circle cx="150" cy="165" r="118" fill="none" stroke="${RED}" stroke-width="16"/>` +
    line('M68 83l164 164', RED, 16),
  fruit:
    disc(95, 185, 66, RED) +
    line('M95 122q2-24 16-34', WINE, 8) +
    line('M112 104q22-14 40 0', GREEN, 14) +
    disc(212, 198, 54, '#9DB55A') +
    disc(212, 138, 32, '#9DB55A') +
    line('M212 108q0-18 12-28', WINE, 8) +
    line('M20 258H280', CORAL, 12),
  saucepan:
    line('M85 85q-14-20 0-36t0-30M135 85q-14-20 0-36t0-30M185 85q-14-20 0-36t0-30', CORAL, 9) +
    line('M230 130h58', GREEN, 18) +
    box(35, 108, 200, 140, 22, WINE) +
    box(49, 122, 172, 112, 12, '#BFE0F0') +
    [70, 118, 166].map((x, at) => box(x, 165 + (at % 2) * 24, 36, 34, 9, '#E9C46A')).join('') +
    line('M60 270H210', GREEN, 10),
  testTubes:
    [50, 125, 200]
      .map(
        (x, at) =>
          box(x, 50, 50, 205, 25, '#D5E4E0') +
          box(x + 7, 110 + at * 28, 36, 138 - at * 28, 18, WINE) +
          box(x - 5, 38, 60, 36, 8, at === 1 ? GREEN : CORAL),
      )
      .join('') + line('M25 262H275', GREEN, 14),
  trend:
    line('M25 40V255H285', GREEN, 7) +
    line('M45 135L275 158', CORAL, 9) +
    [120, 162, 112, 170, 135, 172].map((y, at) => disc(58 + at * 42, y, 12, WINE)).join(''),
  saltAndWater:
    box(35, 115, 100, 145, 22, WINE) +
    box(45, 70, 80, 52, 24, GREEN) +
    [65, 85, 105].map((x) => disc(x, 92, 5, CREAM)).join('') +
    label(85, 200, 34, CREAM, 'Salt') +
    glass(165),
  scales:
    box(35, 35, 230, 230, 40, WINE) +
    box(85, 58, 130, 58, 12, '#FFFFFF') +
    label(150, 100, 36, GREEN, '68.4') +
    box(75, 140, 52, 98, 26, CREAM) +
    box(173, 140, 52, 98, 26, CREAM),
  capsules:
    line('M70 205L125 150', WINE, 70) +
    line('M150 125L190 85', CORAL, 70) +
    `<path d="M100 125l25-25 50 50-25 25z" fill="${CORAL}"/>` +
    disc(222, 218, 46, GREEN) +
    line('M194 218h56', CREAM, 7),
  pillBox: [...'MTWTFSS']
    .map((day, at) => {
      const [x, y] = at < 4 ? [8 + at * 72, 60] : [44 + (at - 4) * 72, 156];
      return (
        box(x, y, 66, 88, 14, at % 2 ? GREEN : WINE) + label(x + 33, y + 58, 40, '#FFFFFF', day)
      );
    })
    .join(''),
  thermometer:
    line('M150 55V215', GREEN, 62) +
    disc(150, 228, 52, GREEN) +
    line('M150 55V215', '#FFFFFF', 44) +
    disc(150, 228, 43, '#FFFFFF') +
    line('M150 90V215', RED, 22) +
    disc(150, 228, 32, RED) +
    line('M205 70h34M205 110h22M205 150h34', CORAL, 9),
  callEarly:
    box(25, 50, 120, 210, 22, WINE) +
    box(36, 68, 98, 172, 12, '#FFFFFF') +
    disc(85, 155, 38, GREEN) +
    line('M70 138q-2 32 32 34', '#FFFFFF', 12) +
    glass(170),
};
