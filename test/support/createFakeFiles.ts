import type { PickedFile, SharedFile } from '@/lib/adapters';

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

export function createFakeFiles() {
  const files = {
    /** The files that were shared and are still cached. */
    sharedFiles: [] as SharedFile[],
    /** What the picker returns; null means that the user cancels. */
    pickedFile: null as PickedFile | null,
    async shareFile(file: SharedFile) {
      files.sharedFiles.push(file);
    },
    pickFile: async () => files.pickedFile,
    async deleteCachedFiles() {
      files.sharedFiles = [];
    },
  };
  return files;
}
