export const KIND_LABELS = { photo: 'Photo', video: 'Video', voice: 'Voice note' };
export const KIND_ICONS = { photo: 'image', video: 'videocam', voice: 'mic' };

// Players on iOS choose a decoder by the extension, and so does the photo library.
export const EXTENSIONS_BY_CONTENT_TYPE = {
  'image/jpeg': 'jpg',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
  'video/webm': 'webm',
  'audio/mp4': 'm4a',
  'audio/webm': 'webm',
};
