import { colors, space, TARGET, textSize } from '../../theme';
import { Row } from '../Layout';
import { inputStyles } from './InputBox';

const style = {
  flex: 1,
  minWidth: 0,
  minHeight: TARGET,
  padding: `${space.xs}px 0`,
  boxSizing: 'border-box',
  border: 0,
  background: 'none',
  color: colors.text,
  fontFamily: 'inherit',
  // A date box cannot wrap, so it grows only as far as the window allows.
  fontSize: `min(${textSize(18).fontSize}, 7.5vw)`,
};

export function DateInput({ label, mode, value, onChange }) {
  return (
    <Row style={inputStyles.box}>
      <input
        type={mode}
        aria-label={label}
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={style}
      />
    </Row>
  );
}
