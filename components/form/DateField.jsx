import { useField } from 'formik';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { formatDate } from '../../utils/dates';
import { MIN_TOUCH_SIZE, SPACING } from '../../utils/theme';
import AppPressable from '../AppPressable';
import AppText from '../AppText';
import Icon from '../Icon';
import DatePickerDialog from './DatePickerDialog';
import FieldFrame from './FieldFrame';
import { useFieldStyles } from './fieldStyles';

/** A date picker bound to the formik field `name`, whose value is a calendar date or ''. */
export default function DateField({ name, label, isOptional = false, minimumDate }) {
  const fieldStyles = useFieldStyles();
  const [{ value }, { error, touched }, { setValue }] = useField(name);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const visibleError = touched || value ? error : undefined;
  const text = value ? formatDate(value) : 'Choose a date';

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmDate(calendarDate) {
    setIsPickerOpen(false);
    setValue(calendarDate);
  }

  return (
    <FieldFrame label={label} hint={isOptional && 'Optional'} error={visibleError}>
      <View style={[fieldStyles.box, styles.box, visibleError && fieldStyles.invalid]}>
        <AppPressable aria-label={`${label}: ${text}`} onPress={openPicker} style={styles.button}>
          <Icon name="calendar-outline" color={value ? 'accent' : 'textSecondary'} />
          <AppText color={value ? 'text' : 'textSecondary'}>{text}</AppText>
        </AppPressable>
        {isOptional && value !== '' && (
          <AppPressable
            aria-label={`Clear ${label.toLowerCase()}`}
            onPress={() => setValue('')}
            style={styles.clearButton}
          >
            <Icon name="close-circle" color="textSecondary" />
          </AppPressable>
        )}
      </View>
      {isPickerOpen && (
        <DatePickerDialog
          title={label}
          value={value && value >= (minimumDate ?? '') ? value : undefined}
          minimumDate={minimumDate || undefined}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { overflow: 'hidden', flexDirection: 'row', paddingHorizontal: 0 },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  clearButton: {
    width: MIN_TOUCH_SIZE + SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
