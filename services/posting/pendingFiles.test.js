import { File, Paths } from 'expo-file-system';
import { deleteDirectory, deleteTemporaryFile, getFileUri, storeFile } from './pendingFiles';

// jest-expo replaces the native module with an in-memory file system.
function createTemporaryFile(text = 'bytes') {
  const file = new File(Paths.cache, 'temporary.jpg');
  file.create({ overwrite: true });
  file.write(text);
  return file.uri;
}

const checkIsStored = async (path) => new File(await getFileUri(path)).exists;

test('moves a temporary file into the document directory', async () => {
  const temporaryUri = createTemporaryFile('photo');
  await storeFile(temporaryUri, 'owner/item/a.jpg');

  const storedUri = await getFileUri('owner/item/a.jpg');
  expect(storedUri.startsWith(Paths.document.uri)).toBe(true);
  expect(await new File(storedUri).text()).toBe('photo');
  expect(new File(temporaryUri).exists).toBe(false);
});

test("deletes one owner's directory and no other", async () => {
  await storeFile(createTemporaryFile(), 'first/item/a.jpg');
  await storeFile(createTemporaryFile(), 'second/item/a.jpg');
  await deleteDirectory('first');
  expect(await checkIsStored('first/item/a.jpg')).toBe(false);
  expect(await checkIsStored('second/item/a.jpg')).toBe(true);
});

test('deletes a temporary file', async () => {
  const temporaryUri = createTemporaryFile();
  await deleteTemporaryFile(temporaryUri);
  expect(new File(temporaryUri).exists).toBe(false);
});

test('ignores a directory or temporary file that is already gone', async () => {
  await expect(deleteDirectory('missing')).resolves.toBeUndefined();
  await expect(deleteTemporaryFile(new File(Paths.cache, 'missing').uri)).resolves.toBeUndefined();
});

test('never deletes the file behind a content URI', async () => {
  const original = new File('content://documents/original');
  original.create({ intermediates: true });
  await deleteTemporaryFile(original.uri);
  expect(original.exists).toBe(true);
});
