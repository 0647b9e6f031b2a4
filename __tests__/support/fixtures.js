export const ALEX = {
  id: 'user-alex',
  email: 'alex@example.com',
  displayName: 'Alex',
  hasChosenName: true,
  avatarKey: null,
  avatarUrl: null,
  notifyPrefs: { askScratch: true, yourTurn: true, opened: true, comment: true, email: true },
  createdAt: '2026-01-01T12:00:00Z',
};

export const SAM = { id: 'user-sam', displayName: 'Sam', avatarKey: null, avatarUrl: null };

export const COUPLE = {
  id: 'couple-1',
  status: 'active',
  memberA: ALEX.id,
  memberB: SAM.id,
  anniversary: null,
  createdAt: '2026-01-02T12:00:00Z',
};

export const UNPAIRED_ME = {
  user: ALEX,
  couple: null,
  partner: null,
  inviteCode: null,
  dissolvedCouple: null,
};

export const PAIRED_ME = { ...UNPAIRED_ME, couple: COUPLE, partner: SAM };

const FINISH_TIME = '2026-02-01T12:00:00Z';

export function createCountryState(iso2, overrides) {
  return {
    iso2,
    state: 'locked',
    openedAt: null,
    revision: 0,
    myProgress: 0,
    myFinishedAt: null,
    partnerProgress: 0,
    partnerFinishedAt: null,
    nextAskAt: null,
    isCelebrated: false,
    ...overrides,
  };
}

export function createMyTurnState(iso2) {
  return createCountryState(iso2, {
    state: 'halfB',
    partnerProgress: 1,
    partnerFinishedAt: FINISH_TIME,
  });
}

export function createPartnerTurnState(iso2) {
  return createCountryState(iso2, { state: 'halfA', myProgress: 1, myFinishedAt: FINISH_TIME });
}

export function createOpenState(iso2, overrides) {
  return {
    ...createMyTurnState(iso2),
    state: 'open',
    myProgress: 1,
    myFinishedAt: FINISH_TIME,
    openedAt: FINISH_TIME,
    isCelebrated: true,
    ...overrides,
  };
}

export function createDissolvedCouple(overrides) {
  return {
    id: COUPLE.id,
    partnerName: SAM.displayName,
    dissolvedAt: '2099-03-01T12:00:00',
    isDissolvedByMe: false,
    restorableUntil: '2099-03-31T12:00:00',
    ...overrides,
  };
}
