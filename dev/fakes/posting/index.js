export const postingFakes = {};
