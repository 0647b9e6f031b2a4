export function createDissolvedCouple(overrides) {
  return {
    id: 'couple-1',
    partnerName: 'Sam',
    dissolvedAt: '2099-03-01T12:00:00',
    isDissolvedByMe: false,
    restorableUntil: '2099-03-31T12:00:00',
    ...overrides,
  };
}
