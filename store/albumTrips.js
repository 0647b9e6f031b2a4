import { getChangedFields } from '../utils/album/tripForm';
import { selectCoupleId } from './account';
import { sendMutation } from './api';

/** Sends only the `fields` that differ from `trip`, so that the partner's other edits stay. */
export function updateTrip(trip, fields) {
  return async (dispatch) => {
    const body = getChangedFields(trip, fields);
    if (Object.keys(body).length > 0) {
      await dispatch(sendMutation('updateTrip', { id: trip.id, body }));
    }
  };
}

export function createTrip({ id, iso2, fields }) {
  return async (dispatch, getState) => {
    const body = { id, iso2, coupleId: selectCoupleId(getState()), ...fields };
    const trip = await dispatch(sendMutation('createTrip', { body }));
    // After a lost response, the server answers with the trip as the first attempt described it.
    await dispatch(updateTrip(trip, fields));
  };
}
