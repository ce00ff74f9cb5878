import { screen } from '@testing-library/react-native';

import { createLedger } from '@/dev/ledgers/createLedger';
import { renderApp } from '@/test/support/renderApp';
import { pressButton } from '@/test/support/userActions';

const ledger = createLedger({
  '2026-11': { investment: 1000_00, property: 90_000_00 },
  '2026-12': { investment: { amount: 1250_00, paidIn: 200_00 }, property: 91_000_00 },
});

const renderInvestments = (initialLedger = ledger) =>
  renderApp({ ledger: initialLedger, url: '/investments' });

test.each([
  [1250_00, 200_00, 'Since November you paid in $200, and price changes added $50.'],
  [1150_00, 200_00, 'Since November you paid in $200, and price changes took away $50.'],
  [
    700_00,
    -300_00,
    'Since November you took out $300 more than you paid in, and price changes made no difference.',
  ],
])('describes a value of %i cents after paying in %i cents', async (amount, paidIn, expectedSentence) => {
  await renderInvestments(
    createLedger({ '2026-11': { investment: 1000_00 }, '2026-12': { investment: { amount, paidIn } } }),
  );

  expect(screen.getByText(expectedSentence)).toBeVisible();
});

test('describes a single balance without a comparison', async () => {
  await renderInvestments(createLedger({ '2026-12': { investment: 1000_00 } }));

  expect(screen.getByText(/^Your investments are worth \$1,000/)).toBeVisible();
});

test('sums property and investments separately', async () => {
  await renderInvestments();

  expect(screen.getByLabelText('Value, December: 1,250 US dollars')).toBeVisible();
  expect(screen.getByLabelText('Property value, December: 91,000 US dollars')).toBeVisible();
});

test('explains how an empty paid-in amount counts', async () => {
  await renderInvestments();

  expect(screen.getByText(/the whole change counts as price effect/)).toBeVisible();
});

test('opens an account from its row', async () => {
  await renderInvestments();

  await pressButton('Investment, Paid in 200 US dollars, plus 50 US dollars, price effect');

  expect(screen).toHavePathname('/account/investment');
});

test('offers to add an account when there is no investment', async () => {
  await renderInvestments(createLedger({ '2026-12': { checking: 100_00 } }));

  await pressButton('Add an account');

  expect(screen.getByRole('heading', { name: 'New account' })).toBeVisible();
});
