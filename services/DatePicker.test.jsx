import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Platform } from 'react-native';
import DatePicker from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

function Frame({ onConfirm, onClear, children }) {
  return (
    <>
      {children}
      <Button title="Done" onPress={onConfirm} />
      <Button title="Clear" onPress={onClear} />
    </>
  );
}

function getNativePickerProps() {
  const nativePicker = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  return nativePicker.mock.lastCall[0];
}

function pickDate(date) {
  act(() => getNativePickerProps().onValueChange({}, date));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));
}

test('starts on the local midnight of the initial date', () => {
  render(<DatePicker initialDate="2026-09-14" Frame={Frame} />);
  expect(getNativePickerProps().value).toEqual(new Date(2026, 8, 14));
});

test('confirms the local calendar date that was picked', () => {
  const onConfirm = jest.fn();
  render(<DatePicker initialDate="2026-09-14" Frame={Frame} onConfirm={onConfirm} />);
  pickDate(new Date(2026, 8, 20, 0, 15));
  expect(onConfirm).toHaveBeenCalledWith('2026-09-20');
});

test('reports a press of Clear', () => {
  const onClear = jest.fn();
  render(<DatePicker initialDate="2026-09-14" Frame={Frame} onClear={onClear} />);
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Clear'));
  else getNativePickerProps().onNeutralButtonPress();

  expect(onClear).toHaveBeenCalledTimes(1);
});
