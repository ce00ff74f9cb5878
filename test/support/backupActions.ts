import { screen } from '@testing-library/react-native';

import { createPickedFile } from './createFakeFiles';
import type { TestAdapters } from './createTestAdapters';
import { BACKUP_FIXTURE } from './fixtures';
import { getInput, pressButton, typeText } from './userActions';

export const GROUP_LABEL = /^Group \d$/;

/** Returns the six groups of the recovery code from their screen reader labels. */
export function readCodeGroups(): string[] {
  return screen
    .getAllByLabelText(/^Group \d of 6: /)
    .map((element) => element.props['aria-label'].split(': ')[1].replaceAll(', ', ''));
}

/** Completes the open backup screen and returns its recovery code. */
export async function completeBackup() {
  const groups = readCodeGroups();
  await pressButton('I have written it down');
  const groupNumber = Number(getInput(GROUP_LABEL).props['aria-label'].at(-1));
  await typeText(GROUP_LABEL, groups[groupNumber - 1].toLowerCase());
  await pressButton('Create backup');
  return groups.join('-');
}

export async function chooseBackupFile({ files }: TestAdapters, text: string, name = 'backup.json') {
  files.pickedFile = createPickedFile(name, text);
  await pressButton('Choose a file');
}

export async function submitCode(code: string) {
  await typeText('Recovery code', code);
  await pressButton('Open backup');
}

export async function openFixture(adapters: TestAdapters, text = BACKUP_FIXTURE.text) {
  await chooseBackupFile(adapters, text);
  await submitCode(BACKUP_FIXTURE.code);
}

/** Restores the fixture over existing data, from the first step of the restore flow. */
export async function replaceWithFixture(adapters: TestAdapters, text = BACKUP_FIXTURE.text) {
  await openFixture(adapters, text);
  await pressButton('Restore this backup');
  await pressButton('Replace all data');
}
