import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTimers, pressButton, typeText } from './userActions';

/** Texts by input label, such as `{ 'Checking balance': '2000' }`. */
type Fields = Record<string, string>;

export async function openEntry(month: string) {
  act(() => router.navigate({ pathname: '/entry', params: { month } }));
  await advanceTimers();
}

export async function typeFields(fields: Fields) {
  for (const [label, text] of Object.entries(fields)) await typeText(label, text);
}

/** Opens the form for `month` from any screen, types `fields` and saves. */
export async function recordMonth(month: string, fields: Fields) {
  await openEntry(month);
  await typeFields(fields);
  await pressButton('Save');
}
