import CameraPreview from './CameraPreview';
import * as fileUploader from './fileUploader';
import * as mediaEncoder from './mediaEncoder';
import * as mediaPicker from './mediaPicker';
import * as microphone from './microphone';
import * as pendingFiles from './pendingFiles';
import * as permissions from './permissions';

export const postingServices = {
  CameraPreview,
  fileUploader,
  mediaEncoder,
  mediaPicker,
  microphone,
  pendingFiles,
  permissions,
};
