import { createSparseLedger } from '@/dev/ledgers/createSparseLedger';

import { defineState } from '../support/defineState';
import { pressButtons } from '../support/userActions';

async function scrollToHeading(page, name) {
  await page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

for (const scenario of ['demo', 'empty', 'collecting', 'total', 'negative', 'extreme', 'large']) {
  defineState(`rate-${scenario}`, `/rate?scenario=${scenario}`);
}

defineState('rate-sparse', '/rate', undefined, createSparseLedger('2027-01'));

for (const scenario of ['demo', 'extreme']) {
  defineState(`rate-all-months-${scenario}`, `/rate?scenario=${scenario}`, async (page) => {
    await pressButtons(page, /^Show all/);
    await scrollToHeading(page, /^Month by month/);
  });
  defineState(`rate-calculation-${scenario}`, `/rate?scenario=${scenario}`, (page) =>
    scrollToHeading(page, 'The calculation'),
  );
}

defineState('rate-hidden', '/?scenario=demo', (page) =>
  pressButtons(page, 'Hide amounts', /^Saving per month/),
);
