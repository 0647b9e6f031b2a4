import { Directory, File, Paths } from 'expo-file-system';

// Callers keep paths relative to this directory: iOS moves the app's container on an update.
const ROOT_DIRECTORY_NAME = 'uploads';

function getFile(path) {
  return new File(Paths.document, ROOT_DIRECTORY_NAME, path);
}

/** Moves a temporary file into the document directory, which the system never clears. */
export async function storeFile(temporaryUri, path) {
  const destination = getFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(temporaryUri).move(destination);
}

export async function getFileUri(path) {
  return getFile(path).uri;
}

export async function deleteDirectory(path) {
  const directory = new Directory(Paths.document, ROOT_DIRECTORY_NAME, path);
  if (directory.exists) directory.delete();
}

export async function deleteTemporaryFile(uri) {
  // For a file of unknown type, Android's picker returns the content URI of the user's original.
  if (uri.startsWith('content:')) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}
