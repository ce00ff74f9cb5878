import type { FilesAdapter, PickedFile } from '@/lib/adapters';

const objectUrls: string[] = [];

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** Sharing downloads the file, and picking opens the browser's file chooser. */
export const browserFiles: FilesAdapter = {
  async shareFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    objectUrls.push(link.href);
  },
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      const handleClose = (): void => {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? toPickedFile(file) : null);
      };
      Object.assign(input, { type: 'file', hidden: true, onchange: handleClose, oncancel: handleClose });
      document.body.append(input);
      input.click();
    }),
  async deleteCachedFiles() {
    for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
  },
};
