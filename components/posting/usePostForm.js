import { useFormik } from 'formik';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import * as yup from 'yup';
import { selectDraftFields } from '../../store/uploads/selectors';
import { draftFieldsChanged, draftPosted } from '../../store/uploads/slice';
import { toCalendarDate } from '../../utils/dates';
import { NO_TRIP, getLinkedTripId, resolveTripChoice } from '../../utils/posting/tripLinks';
import { createTextSchema } from '../../utils/validation';

// An empty `tripChoice` leaves the trip to the items' dates.
const EMPTY_FIELDS = { caption: '', tripChoice: '' };
const postSchema = yup.object({ caption: createTextSchema('Caption'), tripChoice: yup.string() });

/** The caption and trip of a draft. Every change is stored, and submitting queues `items`. */
export function usePostForm({ target, items, trips, linkedTripId, onPosted }) {
  const dispatch = useDispatch();
  const storedFields = useSelector((state) => selectDraftFields(state, target.iso2));

  function queueItems(values) {
    const { caption, tripChoice } = postSchema.cast(values);
    // When the trips failed to load, a chosen trip is sent as it is and the server checks it.
    const choice = trips ? resolveTripChoice(tripChoice, trips, items) : tripChoice || NO_TRIP;
    const getDetails = (item) => ({
      caption: caption || null,
      tripId: getLinkedTripId(choice, trips ?? [], item),
      postedOn: toCalendarDate(),
    });
    const detailsById = Object.fromEntries(items.map((item) => [item.id, getDetails(item)]));
    dispatch(draftPosted({ ...target, detailsById }));
    onPosted();
  }

  const formik = useFormik({
    initialValues: {
      ...EMPTY_FIELDS,
      ...storedFields,
      ...(linkedTripId && { tripChoice: linkedTripId }),
    },
    validationSchema: postSchema,
    onSubmit: queueItems,
  });

  useEffect(() => {
    dispatch(draftFieldsChanged({ ...target, fields: formik.values }));
  }, [formik.values, target, dispatch]);

  return formik;
}
