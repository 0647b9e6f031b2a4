import { useDispatch, useSelector } from 'react-redux';
import * as yup from 'yup';
import { selectCouple } from '../../store/account';
import { api } from '../../store/api';
import { toastShown } from '../../store/ui';
import { getErrorMessage } from '../../utils/api/errors';
import { formatDate, toCalendarDate } from '../../utils/dates';
import AppText from '../AppText';
import DatePickerDialog from '../form/DatePickerDialog';
import ListRow from '../ListRow';

const FUTURE_ANNIVERSARY_ERROR = { data: { code: 'future_anniversary' } };

const anniversarySchema = yup
  .string()
  .nullable()
  .test('notFuture', (date) => date === null || date <= toCalendarDate());

export default function AnniversaryRow({ isPickerOpen, onOpenPicker, onClosePicker }) {
  const dispatch = useDispatch();
  const couple = useSelector(selectCouple);
  const [setAnniversary, { isLoading, originalArgs }] = api.useSetAnniversaryMutation();
  const anniversary = isLoading ? originalArgs.body.anniversary : couple?.anniversary;
  const valueText = anniversary ? formatDate(anniversary) : 'Add date';

  async function saveAnniversary(date) {
    onClosePicker();
    const { error } = anniversarySchema.isValidSync(date)
      ? await setAnniversary({ body: { anniversary: date } })
      : { error: FUTURE_ANNIVERSARY_ERROR };
    if (error) dispatch(toastShown(getErrorMessage(error)));
  }

  return (
    <>
      <ListRow
        icon="heart"
        label="Anniversary"
        aria-label={`Anniversary, ${valueText}`}
        trailing={<AppText color={anniversary ? 'textSecondary' : 'accent'}>{valueText}</AppText>}
        onPress={onOpenPicker}
      />
      {isPickerOpen && (
        <DatePickerDialog
          title="Your anniversary"
          value={anniversary}
          maximumDate={toCalendarDate()}
          onConfirm={saveAnniversary}
          onClear={anniversary ? () => saveAnniversary(null) : undefined}
          onCancel={onClosePicker}
        />
      )}
    </>
  );
}
