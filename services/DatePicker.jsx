import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { parseCalendarDate, toCalendarDate } from '../utils/dates';
import { useTheme } from '../utils/theme';

function getPickerOptions(value, { minimumDate, maximumDate }) {
  return {
    mode: 'date',
    value: parseCalendarDate(value),
    minimumDate: minimumDate ? parseCalendarDate(minimumDate) : undefined,
    maximumDate: maximumDate ? parseCalendarDate(maximumDate) : undefined,
  };
}

function AndroidDatePicker({ initialDate, onConfirm, onCancel, ...range }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerOptions(initialDate, range),
      onValueChange: (_event, date) => onConfirm(toCalendarDate(date)),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosDatePicker({ initialDate, onConfirm, onCancel, Frame, title, ...range }) {
  const { colors } = useTheme();
  const [value, setValue] = useState(initialDate);
  return (
    <Frame title={title} onConfirm={() => onConfirm(value)} onCancel={onCancel}>
      <DateTimePicker
        {...getPickerOptions(value, range)}
        display="inline"
        accentColor={colors.accent}
        onValueChange={(_event, date) => setValue(toCalendarDate(date))}
      />
    </Frame>
  );
}

/**
 * Shows the system's date picker while mounted. All dates are calendar dates. Android brings its
 * own dialog, and iOS draws its calendar inside the caller's `Frame`.
 */
export default Platform.select({ android: AndroidDatePicker, ios: IosDatePicker });
