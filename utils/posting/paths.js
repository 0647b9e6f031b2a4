import { EXTENSIONS_BY_CONTENT_TYPE } from '../memoryKinds';

export function getItemDirectory(ownerKey, id) {
  return `${ownerKey}/${id}`;
}

export function getMediaPath(ownerKey, id, contentType) {
  return `${getItemDirectory(ownerKey, id)}/${id}.${EXTENSIONS_BY_CONTENT_TYPE[contentType]}`;
}

export function getThumbnailPath(ownerKey, id) {
  return `${getItemDirectory(ownerKey, id)}/thumbnail.jpg`;
}
