import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { DateInput } from '../components/form/DateInput';
import { Field } from '../components/form/Field';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { phone } from '../testing/phone';

test('an open date picker keeps the choice while the form behind it is drawn again', () => {
  const input = (onChange) => (
    <DateInput label="Day" mode="date" value="2026-03-09" onChange={onChange} />
  );
  const onChange = jest.fn();
  render(input(() => {}));
  fireEvent.press(screen.getByRole('button', { name: 'Day' }));
  phone.datePicker.date = new Date(2026, 1, 14);
  screen.rerender(input(onChange));
  act(() => phone.datePicker.accept());
  expect(onChange).toHaveBeenCalledWith('2026-02-14');
});

test('a screen reader is told of a critical notice and of a field’s error, and of nothing else', () => {
  render(
    <>
      <Notice message="Nothing urgent." />
      <Notice tone="critical" title="Seek care promptly." />
      <Field label="Weight" error="Enter a weight." />
    </>,
  );
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Seek care promptly.'],
    ['Enter a weight.'],
  ]);
});

test('a page makes room for the keyboard, and its buttons answer the first tap', () => {
  render(<Screen testID="page" />);
  expect(screen.getByTestId('page').props).toMatchObject({
    automaticallyAdjustKeyboardInsets: true,
    keyboardShouldPersistTaps: 'handled',
  });
});
