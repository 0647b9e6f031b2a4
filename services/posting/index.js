export const postingServices = {};
