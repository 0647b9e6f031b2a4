import { useServices } from '../../services/ServicesContext';
import { MAX_CALENDAR_DATE, MIN_CALENDAR_DATE, toCalendarDate } from '../../utils/dates';
import Button from '../Button';
import Dialog from '../Dialog';

function PickerFrame({ title, onConfirm, onClear, onCancel, children }) {
  return (
    <Dialog title={title} onClose={onCancel}>
      {children}
      <Button label="Done" onPress={onConfirm} />
      {onClear && <Button label="Clear" variant="destructive" onPress={onClear} />}
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </Dialog>
  );
}

/**
 * The system's date picker, open while mounted. It takes `title`, `minimumDate`, `maximumDate`,
 * `onConfirm(calendarDate)` and `onCancel`, and starts on `value`, `minimumDate` or today.
 * With `onClear` it also has a button that removes the date.
 */
export default function DatePickerDialog({ value, minimumDate, maximumDate, ...props }) {
  const { DatePicker } = useServices();
  return (
    <DatePicker
      initialDate={value ?? minimumDate ?? toCalendarDate()}
      minimumDate={minimumDate ?? MIN_CALENDAR_DATE}
      maximumDate={maximumDate ?? MAX_CALENDAR_DATE}
      Frame={PickerFrame}
      {...props}
    />
  );
}
