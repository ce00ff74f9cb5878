import { TEST_PIN } from '@/dev/fakes/createPinStore';

import { defineState } from '../support/defineState';
import { submitPin } from '../support/submitPin';
import { pressButtons, pressControl } from '../support/userActions';

const SETTINGS_URL = '/settings?scenario=demo';

defineState('settings', '/settings?scenario=locked-biometric', (page) => submitPin(page, TEST_PIN));
defineState('settings-end', SETTINGS_URL, (page) => pressButtons(page, 'Delete all data', 'Cancel'));
defineState('settings-reference-day', SETTINGS_URL, (page) => pressButtons(page, /^Reference day/));
defineState('settings-appearance', SETTINGS_URL, (page) => pressButtons(page, /^Appearance/));
defineState('settings-currency', SETTINGS_URL, (page) => pressButtons(page, /^Currency/));
defineState('settings-delete', SETTINGS_URL, (page) => pressButtons(page, 'Delete all data'));
defineState('settings-disclaimer', '/disclaimer?scenario=demo');

defineState('settings-reminder-denied', '/settings?scenario=notifications-denied', (page) =>
  pressControl(page, 'switch', /^Reminder/),
);
