import { colors, TARGET } from '../../../theme';

const THUMB = `appearance: none; width: 28px; height: 28px; border: 0; border-radius: 50%; background: ${colors.primary}`;
const SHEET = `
  .seek-bar { appearance: none; flex: 1; min-width: 0; height: ${TARGET}px; margin: 0; cursor: pointer }
  .seek-bar::-webkit-slider-thumb { ${THUMB} }
  .seek-bar::-moz-range-thumb { ${THUMB} }`;

// The browser's own slider, because the library's web version takes no keys.
export function SeekBar({ label, second, length, spoken, onSeek }) {
  const played = `calc(14px + (100% - 28px) * ${second / length})`;
  const track = `linear-gradient(to right, ${colors.primary} ${played}, ${colors.outline} ${played})`;
  return (
    <>
      <style href="seek-bar" precedence="default">
        {SHEET}
      </style>
      <input
        type="range"
        className="seek-bar"
        aria-label={label}
        aria-valuetext={spoken}
        max={length}
        value={second}
        onChange={(event) => onSeek(Number(event.target.value))}
        style={{ background: `${track} center / 100% 6px no-repeat` }}
      />
    </>
  );
}
