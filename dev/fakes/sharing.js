import { saveAsBrowserDownload } from './files';
import { recordCall } from './recordedCalls';

export async function shareText(message) {
  recordCall('shareText', { message });
}

export async function shareFile(uri, { mimeType }) {
  recordCall('shareFile', { mimeType });
  saveAsBrowserDownload(uri);
}
