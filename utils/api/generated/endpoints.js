// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
import { baseApi as api } from '../baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHealth: build.query({
      query: () => ({ url: `/health` }),
    }),
    requestPasscode: build.mutation({
      query: (queryArg) => ({
        url: `/auth/code`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    verifyPasscode: build.mutation({
      query: (queryArg) => ({
        url: `/auth/verify`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    refreshSession: build.mutation({
      query: () => ({ url: `/auth/refresh`, method: 'POST' }),
    }),
    deleteSession: build.mutation({
      query: () => ({ url: `/auth/session`, method: 'DELETE' }),
    }),
    getMe: build.query({
      query: () => ({ url: `/me` }),
    }),
    updateMe: build.mutation({
      query: (queryArg) => ({
        url: `/me`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    deleteMe: build.mutation({
      query: () => ({ url: `/me`, method: 'DELETE' }),
    }),
    createInviteCode: build.mutation({
      query: () => ({ url: `/couples/code`, method: 'POST' }),
    }),
    joinCouple: build.mutation({
      query: (queryArg) => ({
        url: `/couples/join`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    setAnniversary: build.mutation({
      query: (queryArg) => ({
        url: `/couples/anniversary`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    dissolveCouple: build.mutation({
      query: (queryArg) => ({
        url: `/couples/${encodeURIComponent(String(queryArg.coupleId))}`,
        method: 'DELETE',
      }),
    }),
    listCountryStates: build.query({
      query: () => ({ url: `/states` }),
    }),
    markCountriesCelebrated: build.mutation({
      query: (queryArg) => ({
        url: `/states/celebrated`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    putScratch: build.mutation({
      query: (queryArg) => ({
        url: `/scratch/${encodeURIComponent(String(queryArg.iso2))}`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    deleteScratch: build.mutation({
      query: (queryArg) => ({
        url: `/scratch/${encodeURIComponent(String(queryArg.iso2))}`,
        method: 'DELETE',
      }),
    }),
    askPartner: build.mutation({
      query: (queryArg) => ({
        url: `/ask/${encodeURIComponent(String(queryArg.iso2))}`,
        method: 'POST',
      }),
    }),
    listNotifications: build.query({
      query: () => ({ url: `/notifications` }),
    }),
    markNotificationsRead: build.mutation({
      query: (queryArg) => ({
        url: `/notifications/read`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listTrips: build.query({
      query: (queryArg) => ({
        url: `/trips`,
        params: {
          iso2: queryArg.iso2,
        },
      }),
    }),
    createTrip: build.mutation({
      query: (queryArg) => ({
        url: `/trips`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    updateTrip: build.mutation({
      query: (queryArg) => ({
        url: `/trips/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    deleteTrip: build.mutation({
      query: (queryArg) => ({
        url: `/trips/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    createUploadUrl: build.mutation({
      query: (queryArg) => ({
        url: `/media/upload-url`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    getMediaUrl: build.query({
      query: (queryArg) => ({
        url: `/media/${encodeURIComponent(String(queryArg.key))}`,
      }),
    }),
    listAlbumCountries: build.query({
      query: () => ({ url: `/album/countries` }),
    }),
    listMemories: build.query({
      query: (queryArg) => ({
        url: `/memories`,
        params: {
          iso2: queryArg.iso2,
          cursor: queryArg.cursor,
        },
      }),
    }),
    createMemory: build.mutation({
      query: (queryArg) => ({
        url: `/memories`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    getMemory: build.query({
      query: (queryArg) => ({
        url: `/memories/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateMemory: build.mutation({
      query: (queryArg) => ({
        url: `/memories/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    deleteMemory: build.mutation({
      query: (queryArg) => ({
        url: `/memories/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    listComments: build.query({
      query: (queryArg) => ({
        url: `/comments`,
        params: {
          memoryId: queryArg.memoryId,
        },
      }),
    }),
    createComment: build.mutation({
      query: (queryArg) => ({
        url: `/comments`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    deleteComment: build.mutation({
      query: (queryArg) => ({
        url: `/comments/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    createExport: build.mutation({
      query: () => ({ url: `/exports`, method: 'POST' }),
    }),
    downloadExport: build.query({
      query: (queryArg) => ({
        url: `/exports/${encodeURIComponent(String(queryArg.token))}`,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
