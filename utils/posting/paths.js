// Players on iOS choose a decoder by the extension, and so does the photo library.
const EXTENSIONS = {
  'image/jpeg': 'jpg',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
  'video/webm': 'webm',
  'audio/mp4': 'm4a',
  'audio/webm': 'weba',
};

export function getItemDirectory(ownerKey, id) {
  return `${ownerKey}/${id}`;
}

export function getMediaPath(ownerKey, id, contentType) {
  return `${getItemDirectory(ownerKey, id)}/${id}.${EXTENSIONS[contentType]}`;
}

export function getThumbnailPath(ownerKey, id) {
  return `${getItemDirectory(ownerKey, id)}/thumbnail.jpg`;
}
