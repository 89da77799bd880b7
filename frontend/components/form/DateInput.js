import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { formatDate } from '../../services/dates';
import { Button, IconButton } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { inputStyles } from './InputBox';

const MODES = {
  date: { icon: 'event', pattern: 'yyyy-MM-dd', toDate: parseISO, show: formatDate },
  // On a day without a clock change, so that every time exists.
  time: {
    icon: 'schedule',
    pattern: 'HH:mm',
    toDate: (time) => parseISO(`2020-01-15T${time}`),
    show: String,
  },
};

export function DateInput({ label, mode, optional, value, onChange }) {
  const { icon, pattern, toDate, show } = MODES[mode];
  const [picked, setPicked] = useState(null);
  const shown = value ? show(value) : `Choose a ${mode}`;
  // iOS shows a wheel in the page; Android opens a dialog that closes itself.
  const inline = Platform.OS === 'ios';

  function open() {
    Keyboard.dismiss();
    setPicked(value ? toDate(value) : new Date());
  }
  function choose(date, keepOpen) {
    setPicked(keepOpen ? date : null);
    onChange(format(date, pattern));
  }

  // Given a new handler, Android's open dialog jumps back to `value`, losing what was chosen.
  const latestChoose = useRef(choose);
  useEffect(() => {
    latestChoose.current = choose;
  });
  const onValueChange = useCallback((_event, date) => latestChoose.current(date, inline), [inline]);
  const onDismiss = useCallback(() => setPicked(null), []);

  return (
    <>
      <Row style={inputStyles.box}>
        <Icon name={icon} />
        <Touchable
          aria-label={label}
          aria-valuetext={shown}
          onPress={open}
          style={{ flex: 1, justifyContent: 'center' }}
        >
          <Text>{shown}</Text>
        </Touchable>
        {optional && Boolean(value) && (
          <IconButton icon="close" label={`Clear ${label}`} onPress={() => onChange('')} />
        )}
      </Row>
      {picked && (
        <DateTimePicker
          mode={mode}
          value={picked}
          display={inline ? 'spinner' : 'default'}
          onValueChange={onValueChange}
          onDismiss={onDismiss}
        />
      )}
      {picked && inline && (
        <Button variant="outlined" label="Done" onPress={() => choose(picked)} />
      )}
    </>
  );
}
