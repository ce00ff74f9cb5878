import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export const PROJECT_DIRECTORY = resolve(__dirname, '..');

/** Runs the Expo CLI offline, and throws if it exits with an error. */
export function runExpo(cliArguments: string[], workingDirectory: string): void {
  const environmentPath = join(PROJECT_DIRECTORY, 'dev/expo.env');
  const cliPath = join(PROJECT_DIRECTORY, 'node_modules/expo/bin/cli');
  execFileSync(process.execPath, [`--env-file=${environmentPath}`, cliPath, ...cliArguments], {
    cwd: workingDirectory,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** Creates a directory that is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'tallymoon-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
