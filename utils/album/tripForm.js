import * as yup from 'yup';
import { createTextSchema } from '../validation';

// Calendar dates are `YYYY-MM-DD` strings, which compare in date order.
export const tripSchema = yup.object({
  title: createTextSchema('TripTitle'),
  startDate: yup.string().required('Choose the day your trip started'),
  endDate: yup
    .string()
    .test(
      'notBeforeStart',
      "The end date can't be before the start date",
      (endDate, { parent: { startDate } }) => !endDate || !startDate || endDate >= startDate,
    ),
  note: createTextSchema('TripNote'),
});

/** The form's values for `trip`, or blank ones without it. */
export function toFormValues(trip) {
  return {
    title: trip?.title ?? '',
    startDate: trip?.startDate ?? '',
    endDate: trip?.endDate ?? '',
    note: trip?.note ?? '',
  };
}

/** The API's fields for the form's values. A blank value becomes null. */
export function toTripFields({ title, startDate, endDate, note }) {
  return {
    title: title.trim() || null,
    startDate,
    endDate: endDate || null,
    note: note.trim() || null,
  };
}

export function getChangedFields(trip, fields) {
  return Object.fromEntries(Object.entries(fields).filter(([name, value]) => trip[name] !== value));
}
