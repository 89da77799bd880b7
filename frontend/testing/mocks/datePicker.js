import { useEffect } from 'react';
import { Platform } from 'react-native';
import { phone } from '../phone';

// `phone.datePicker` has the date on show and `accept`. As in the library, a new handler sends
// Android's dialog back to `value`.
export default function DateTimePicker({ value, onValueChange, onDismiss }) {
  const given = value.getTime();
  useEffect(() => {
    const kept = Platform.OS === 'ios' && phone.datePicker?.date;
    const picker = { date: kept || new Date(given), accept: () => onValueChange({}, picker.date) };
    phone.datePicker = picker;
  }, [given, onValueChange, onDismiss]);
  return null;
}
