import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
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

function AndroidDatePicker({ initialDate, onConfirm, onClear, onCancel, ...range }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerOptions(initialDate, range),
      onValueChange: (_event, date) => onConfirm(toCalendarDate(date)),
      onDismiss: onCancel,
      ...(onClear && { neutralButton: { label: 'Clear' }, onNeutralButtonPress: onClear }),
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosDatePicker({ initialDate, onConfirm, onClear, onCancel, Frame, title, ...range }) {
  const { colors } = useTheme();
  const [value, setValue] = useState(initialDate);
  return (
    <Frame title={title} onConfirm={() => onConfirm(value)} onClear={onClear} onCancel={onCancel}>
      <DateTimePicker
        {...getPickerOptions(value, range)}
        display="inline"
        accentColor={colors.accent}
        style={styles.calendar}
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

// The calendar has a fixed width, which extends into the dialog's padding on a narrow iPhone.
const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
