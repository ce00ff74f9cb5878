import { MAX_PICKED_FILE_BYTES } from '@/constants/limits';
import { createFakeFiles, createPickedFile } from '@/test/support/createFakeFiles';

import { pickFileBytes } from './pickFileBytes';

const READ_FAILURE = { ok: false, error: expect.stringContaining('could not be read') };

test('returns the name and bytes of the picked file', async () => {
  const files = createFakeFiles();
  files.pickedFile = createPickedFile('a.csv', Uint8Array.of(1, 2));

  expect(await pickFileBytes(files)).toEqual({
    ok: true,
    value: { name: 'a.csv', bytes: Uint8Array.of(1, 2) },
  });
});

test('returns null if the user cancels', async () => {
  expect(await pickFileBytes(createFakeFiles())).toBeNull();
});

test('accepts a file of exactly the size limit', async () => {
  const files = createFakeFiles();
  files.pickedFile = { ...createPickedFile('a.csv', ''), byteCount: MAX_PICKED_FILE_BYTES };

  expect(await pickFileBytes(files)).toMatchObject({ ok: true });
});

test('refuses a file over the size limit without reading it', async () => {
  const files = createFakeFiles();
  const readBytes = jest.fn();
  files.pickedFile = { name: 'video.mp4', byteCount: MAX_PICKED_FILE_BYTES + 1, readBytes };

  expect(await pickFileBytes(files)).toEqual({ ok: false, error: expect.stringContaining('10 MB') });
  expect(readBytes).not.toHaveBeenCalled();
});

test('reports a failed read', async () => {
  const files = createFakeFiles();
  files.pickedFile = { name: 'a.csv', byteCount: 1, readBytes: () => Promise.reject(new Error('EIO')) };

  expect(await pickFileBytes(files)).toEqual(READ_FAILURE);
});

test('reports a picker that rejects', async () => {
  const files = { ...createFakeFiles(), pickFile: () => Promise.reject(new Error('EIO')) };

  expect(await pickFileBytes(files)).toEqual(READ_FAILURE);
});
