export { uploadActivityReducer } from './activity';
export { registerUploadListeners } from './listeners';
export { selectPendingPostCount } from './selectors';
export { uploadsReducer } from './slice';
