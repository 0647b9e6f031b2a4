import { useServices } from '../../services/ServicesContext';
import { toCalendarDate } from '../../utils/dates';
import Button from '../Button';
import Dialog from '../Dialog';

function PickerFrame({ title, onConfirm, onCancel, children }) {
  return (
    <Dialog title={title} onClose={onCancel}>
      {children}
      <Button label="Done" onPress={onConfirm} />
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </Dialog>
  );
}

/**
 * The system's date picker, open while mounted. It takes `title`, `minimumDate`, `maximumDate`,
 * `onConfirm(calendarDate)` and `onCancel`, and starts on `value`, `minimumDate` or today.
 */
export default function DatePickerDialog({ value, ...props }) {
  const { DatePicker } = useServices();
  const initialDate = value ?? props.minimumDate ?? toCalendarDate();
  return <DatePicker initialDate={initialDate} Frame={PickerFrame} {...props} />;
}
