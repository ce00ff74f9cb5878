import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeFiles } from './nativeFiles';

// jest-expo gives expo-file-system the in-memory file system that the library ships.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareText(text) {
  await nativeFiles.shareFile({ name: 'balances.csv', mimeType: 'text/csv', text });
  return new File(shareAsync.mock.lastCall[0]);
}

function createCachedFile(path, text) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

test('shares a file with its name and MIME type', async () => {
  await shareText('text');

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.+\/balances\.csv$/), {
    mimeType: 'text/csv',
  });
});

test('writes UTF-8 and keeps a BOM', async () => {
  const file = await shareText('\ufeffé');

  expect([...(await file.bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
});

test('overwrites an earlier file of the same name', async () => {
  await shareText('first version');

  const file = await shareText('second');

  expect(await file.text()).toBe('second');
});

test('rejects if the share sheet fails', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Failed to share the file'));

  await expect(shareText('text')).rejects.toThrow('Failed to share the file');
});

test.each([
  { canceled: true, assets: null },
  { canceled: false, assets: [] },
])('picks null for %j', async (libraryResult) => {
  getDocumentAsync.mockResolvedValue(libraryResult);

  expect(await nativeFiles.pickFile()).toBeNull();
});

test('reads size and bytes from the cached copy of a picked file', async () => {
  const { uri } = createCachedFile('DocumentPicker/1.json', 'abc');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'backup.json' }] });

  const file = await nativeFiles.pickFile();

  expect(file).toMatchObject({ name: 'backup.json', byteCount: 3 });
  expect([...(await file.readBytes())]).toEqual([97, 98, 99]);
});

test('deletes shared and picked files, and nothing else in the cache', async () => {
  const files = [
    await shareText('text'),
    createCachedFile('DocumentPicker/1.csv', ''),
    createCachedFile('font.ttf', ''),
  ];

  await nativeFiles.deleteCachedFiles();

  expect(files.map((file) => file.exists)).toEqual([false, false, true]);
});

test('deleting succeeds if nothing is cached', async () => {
  await nativeFiles.deleteCachedFiles();

  await expect(nativeFiles.deleteCachedFiles()).resolves.toBeUndefined();
});
