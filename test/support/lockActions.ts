import { screen } from '@testing-library/react-native';

import { createPinStore, TEST_PIN } from '@/dev/fakes/createPinStore';
import { createLedger } from '@/dev/ledgers/createLedger';
import type { Settings } from '@/lib/domain/schema';

import { createTestAdapters, type TestAdapters } from './createTestAdapters';
import { renderApp } from './renderApp';
import { changeAppState } from './systemEvents';
import { pressButton } from './userActions';

export function createLockAdapters({ isPasscodeResetAllowed = false } = {}) {
  return { ...createTestAdapters(), secureStore: createPinStore({ isPasscodeResetAllowed }) };
}

/** Launches the app with the lock on and a net worth of 5,000 in December 2026. */
export function renderLockedApp({
  adapters = createLockAdapters(),
  lockMode = 'pin' as Settings['lockMode'],
  url = '/',
} = {}) {
  const ledger = createLedger({ '2026-12': { checking: 5000_00 } });
  return renderApp({ ledger, settings: { lockMode }, adapters, url });
}

export async function typePin(pin: string) {
  for (const digit of pin) await pressButton(digit);
}

export async function submitPin(pin: string, submitLabel = 'Unlock') {
  await typePin(pin);
  await pressButton(submitLabel);
}

export const unlockApp = () => submitPin(TEST_PIN);

export async function submitNewPin(pin: string, submitLabel: string) {
  await submitPin(pin, 'Continue');
  await submitPin(pin, submitLabel);
}

export async function eraseFromLockScreen() {
  await pressButton('Forgot your PIN?');
  await pressButton('Erase and start over');
  await pressButton('Erase all data');
}

/** Moves the wall clock without running any timer. */
export function advanceClock({ clock }: TestAdapters, seconds: number) {
  clock.now = new Date(clock.now.getTime() + seconds * 1000);
}

export async function suspendApp(adapters: TestAdapters, seconds: number) {
  await changeAppState('background');
  advanceClock(adapters, seconds);
  await changeAppState('active');
}

export function expectLocked() {
  expect(screen.getByRole('heading', { name: 'Enter your PIN' })).toBeVisible();
}

export function expectHome() {
  expect(screen.getByText(/^Your net worth is \$5,000/)).toBeVisible();
}
