import { generatedApi } from '../utils/api/generated/endpoints';

// Tag names equal the `resources` of the server's invalidate event.
export const API_TAGS = ['me', 'states', 'notifications', 'trips', 'memories', 'comments'];

const invalidateOnSuccess = (...tags) => ({
  invalidatesTags: (_result, error) => (error ? [] : tags),
});

export const api = generatedApi.enhanceEndpoints({
  addTagTypes: API_TAGS,
  endpoints: {
    getMe: { providesTags: ['me'] },
    updateMe: invalidateOnSuccess('me'),
    createInviteCode: invalidateOnSuccess('me'),
    // A join whose response was lost fails on retry, and the refetch then finds the couple.
    joinCouple: { invalidatesTags: ['me'] },
    setAnniversary: invalidateOnSuccess('me'),
    dissolveCouple: invalidateOnSuccess('me'),

    listCountryStates: { providesTags: ['states'] },
    putScratch: invalidateOnSuccess('states'),
    deleteScratch: { invalidatesTags: ['states'] },
    askPartner: { invalidatesTags: ['states'] },
    listNotifications: { providesTags: ['notifications'] },

    listTrips: { providesTags: ['trips'] },
    createTrip: invalidateOnSuccess('trips'),
    updateTrip: invalidateOnSuccess('trips', 'memories'),
    deleteTrip: invalidateOnSuccess('trips', 'memories'),

    listAlbumCountries: { providesTags: ['states', 'trips', 'memories'] },
    getMemory: { providesTags: ['memories'] },
    createMemory: invalidateOnSuccess('memories'),
    updateMemory: invalidateOnSuccess('memories'),
    deleteMemory: invalidateOnSuccess('memories'),

    listComments: { providesTags: ['comments'] },
    createComment: invalidateOnSuccess('comments', 'memories'),
    deleteComment: invalidateOnSuccess('comments', 'memories'),
  },
});

/** Sends one mutation from a thunk or listener. Resolves to its data or rejects with its error. */
export function sendMutation(endpointName, argument) {
  return (dispatch) =>
    dispatch(api.endpoints[endpointName].initiate(argument, { track: false })).unwrap();
}
