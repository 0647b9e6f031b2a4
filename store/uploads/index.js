export const uploadsReducer = (state = {}) => state;
export function registerUploadListeners(_startListening, _services) {}
export const selectPendingPostCount = () => 0;
