import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const EXPORT_PORT = Number(process.env.PREVIEW_PORT ?? 8090);

export const EXPORT_URL = `http://127.0.0.1:${EXPORT_PORT}`;
export const SERVE_COMMAND = `npm run preview:serve -- --port ${EXPORT_PORT}`;

function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(delimiter);
  return EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => join(directory, name))).find(
    existsSync,
  );
}

export const CHROMIUM_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: ['--disable-gpu', '--disable-quic', '--disable-sync', '--disable-background-networking'],
};
