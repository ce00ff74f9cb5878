import type { Page } from '@playwright/test';

import { TEST_PIN } from '@/dev/fakes/createPinStore';

import { defineState } from '../support/defineState';
import { submitPin } from '../support/submitPin';
import { getText, pressButtons, pressControl } from '../support/userActions';

const SETUP_URL = '/lock-setup?scenario=demo';

async function submitNewPin(page: Page, repeatedPin = TEST_PIN) {
  await submitPin(page, TEST_PIN, 'Continue');
  await submitPin(page, repeatedPin, 'Continue');
}

defineState('lock', '/?scenario=locked-biometric', (page) => pressButtons(page, '1', '2', '3'));
defineState('lock-forgotten', '/?scenario=locked', (page) => pressButtons(page, 'Forgot your PIN?'));
defineState('lock-forgotten-passcode', '/?scenario=locked-biometric', (page) =>
  pressButtons(page, 'Forgot your PIN?'),
);
defineState('lock-erase', '/?scenario=locked', (page) =>
  pressButtons(page, 'Forgot your PIN?', 'Erase and start over'),
);

defineState('lock-wrong-pin', '/?scenario=locked', async (page) => {
  await submitPin(page, '0000');
  await getText(page, /^Wrong PIN/).waitFor();
});

defineState('lock-delay', '/?scenario=locked', async (page) => {
  for (let index = 0; index < 5; index += 1) await submitPin(page, '0000');
  await getText(page, /^Wait/).waitFor();
});

defineState('lock-missing', '/?scenario=pin-missing');
defineState('lock-missing-confirm', '/?scenario=pin-missing', (page) => pressButtons(page, 'Set a new PIN'));
defineState('lock-no-passcode', '/?scenario=pin-missing', async (page) => {
  await pressButtons(page, 'Set a new PIN', 'Replace PIN');
  await submitNewPin(page);
});

defineState('lock-unreadable', '/?scenario=pin-unreadable', (page) => pressButtons(page, 'Try again'));
defineState('lock-not-saved', '/?scenario=pin-unreadable', async (page) => {
  await pressButtons(page, 'Try again', 'Set a new PIN');
  await submitNewPin(page);
  await pressControl(page, 'radio', /^Use my phone’s passcode/);
  await pressButtons(page, 'Save PIN');
  await getText(page, 'Your new PIN was not saved').waitFor();
});

defineState('lock-setup-off', SETUP_URL);
defineState('lock-setup-new-pin', SETUP_URL, async (page) => {
  await pressControl(page, 'radio', /^PIN/);
  await pressButtons(page, ...'08642975');
});

defineState('lock-setup-mismatch', SETUP_URL, async (page) => {
  await pressControl(page, 'radio', /^PIN/);
  await submitNewPin(page, '0000');
});

defineState('lock-setup-reset-choice', SETUP_URL, async (page) => {
  await pressControl(page, 'radio', /^PIN/);
  await submitNewPin(page);
  await pressControl(page, 'radio', /^Use my phone’s passcode/);
});

defineState('lock-setup-verify', '/lock-setup?scenario=locked', async (page) => {
  await submitPin(page, TEST_PIN);
  await getText(page, 'Enter your current PIN').waitFor();
});

defineState('lock-setup-on', '/lock-setup?scenario=locked-biometric', async (page) => {
  await submitPin(page, TEST_PIN);
  await submitPin(page, TEST_PIN, 'Continue');
  await getText(page, 'Change PIN').waitFor();
});
