import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FilesAdapter } from '@/lib/adapters';

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-document-picker copies each picked file into this subdirectory of the cache. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export const nativeFiles: FilesAdapter = {
  // The file stays in the cache, because an Android app may read it after `shareAsync` has resolved.
  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async pickFile() {
    // A narrower `type` disables the files whose provider reports an unexpected MIME type.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    // `asset.size` is missing if an Android provider does not report it.
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },

  async deleteCachedFiles() {
    for (const directoryName of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};
