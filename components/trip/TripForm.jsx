import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { FormikProvider, useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { createTrip, updateTrip } from '../../store/albumTrips';
import { selectIsOnline } from '../../store/device';
import { toastShown } from '../../store/ui';
import { toFormValues, toTripFields, tripSchema } from '../../utils/album/tripForm';
import { getErrorCode, getErrorMessage } from '../../utils/api/errors';
import Button from '../Button';
import DeleteDialog from '../DeleteDialog';
import DiscardGuard from '../DiscardGuard';
import SubmitButton from '../form/SubmitButton';
import OfflineNotice from '../OfflineNotice';
import ScreenScrollView from '../ScreenScrollView';
import TripCountry from './TripCountry';
import TripFields from './TripFields';

const DELETED_MESSAGE = 'This trip has been deleted. Save again to add it back.';

/** Edits `initialTrip`, or adds a trip to `country` without one, and then opens its album. */
export default function TripForm({ country, initialTrip }) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [trip, setTrip] = useState(initialTrip);
  const [newTripId] = useState(randomUUID);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const { iso2 } = country;

  // Leaving waits for the render that turns DiscardGuard off.
  useEffect(() => {
    if (isFinished) router.dismissTo(`/countries/${iso2}/album`);
  }, [isFinished, iso2]);

  function finishForm(message) {
    dispatch(toastShown(message));
    setIsConfirmingDeletion(false);
    setIsFinished(true);
  }

  const formik = useFormik({
    initialValues: toFormValues(initialTrip),
    validationSchema: tripSchema,
    async onSubmit(values, { setStatus }) {
      const fields = toTripFields(values);
      setStatus(undefined);
      try {
        await dispatch(
          trip ? updateTrip(trip, fields) : createTrip({ id: newTripId, iso2, fields }),
        );
        finishForm('Trip saved');
      } catch (error) {
        const isDeleted = trip && getErrorCode(error) === 'not_found';
        if (isDeleted) setTrip(undefined);
        setStatus({ title: isDeleted ? DELETED_MESSAGE : getErrorMessage(error) });
      }
    },
  });

  return (
    <FormikProvider value={formik}>
      <ScreenScrollView>
        <TripCountry country={country} />
        <TripFields />
        <OfflineNotice message="What you typed stays here. Save it when you're back online." />
        <SubmitButton label="Save" disabled={!isOnline} />
        {trip && (
          <Button
            label="Delete trip"
            variant="plain"
            disabled={!isOnline}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )}
      </ScreenScrollView>
      {isConfirmingDeletion && (
        <DeleteDialog
          title="Delete this trip?"
          message="Its photos, videos and voice notes stay in your album."
          endpointName="deleteTrip"
          id={trip.id}
          onDeleted={() => finishForm('Trip deleted')}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
      <DiscardGuard isActive={formik.dirty && !isFinished} />
    </FormikProvider>
  );
}
