import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { api } from './api';
import { getOwnerKey, sessionEnded } from './lifecycle';

const { getMe, updateMe, joinCouple, setAnniversary, dissolveCouple, createInviteCode } =
  api.endpoints;

const isAccountWritten = isAnyOf(
  updateMe.matchFulfilled,
  joinCouple.matchFulfilled,
  setAnniversary.matchFulfilled,
  dissolveCouple.matchFulfilled,
);

function getActiveCoupleId(me) {
  return me?.couple?.status === 'active' ? me.couple.id : null;
}

function storeAccount(state, me) {
  state.me = me;
  state.coupleIdByUserId[me.user.id] = getActiveCoupleId(me);
}

const accountSlice = createSlice({
  name: 'account',
  initialState: {
    /** @type {import('../utils/api/generated/types').components['schemas']['Me'] | null} */
    me: null,
    // Outlasts a session, so that the next sign-in can tell that a user's couple has ended.
    coupleIdByUserId: {},
    // A read that started before a write may hold older data than the write's response.
    validReadId: null,
  },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(sessionEnded, (state) => {
        state.me = null;
      })
      .addMatcher(getMe.matchPending, (state, { meta }) => {
        state.validReadId = meta.requestId;
      })
      .addMatcher(getMe.matchFulfilled, (state, { payload, meta }) => {
        if (meta.requestId === state.validReadId) storeAccount(state, payload);
      })
      .addMatcher(isAccountWritten, (state, { payload }) => {
        state.validReadId = null;
        storeAccount(state, payload);
      })
      .addMatcher(createInviteCode.matchFulfilled, (state, { payload }) => {
        state.validReadId = null;
        state.me.inviteCode = payload;
      }),
  selectors: {
    selectUser: ({ me }) => me?.user ?? null,
    selectPartner: ({ me }) => me?.partner ?? null,
    selectPartnerName: ({ me }) => me?.partner?.displayName ?? 'Your partner',
    selectCouple: ({ me }) => me?.couple ?? null,
    selectInviteCode: ({ me }) => me?.inviteCode ?? null,
    selectDissolvedCouple: ({ me }) => me?.dissolvedCouple ?? null,
    selectCoupleId: ({ me }) => getActiveCoupleId(me),
    selectIsPaired: ({ me }) => getActiveCoupleId(me) !== null,
    selectOwnerKey: ({ me }) =>
      getActiveCoupleId(me) === null ? null : getOwnerKey(me.user.id, me.couple.id),
  },
});

export const accountReducer = accountSlice.reducer;
export const {
  selectUser,
  selectPartner,
  selectPartnerName,
  selectCouple,
  selectInviteCode,
  selectDissolvedCouple,
  selectCoupleId,
  selectIsPaired,
  selectOwnerKey,
} = accountSlice.selectors;
