import { useFormikContext } from 'formik';
import limits from '../../utils/api/generated/limits.json';
import DateField from '../form/DateField';
import TextField from '../form/TextField';

export default function TripFields() {
  const { values } = useFormikContext();
  return (
    <>
      <TextField
        name="title"
        label="Title"
        hint="Optional"
        placeholder="Our first trip together"
        lengthLimit={limits.maxLength.TripTitle}
        returnKeyType="done"
      />
      <DateField name="startDate" label="Start date" />
      <DateField name="endDate" label="End date" isOptional minimumDate={values.startDate} />
      <TextField
        name="note"
        label="Note"
        hint="Optional"
        placeholder="Where you stayed, what you ate, what went wrong"
        lengthLimit={limits.maxLength.TripNote}
        multiline
      />
    </>
  );
}
