import { screen } from '@testing-library/react-native';

import { createDemoLedger } from '@/dev/ledgers/createDemoLedger';
import { createLedger } from '@/dev/ledgers/createLedger';
import { readStoredState, renderApp, restartApp } from '@/test/support/renderApp';
import { getInput, performAccessibilityAction, pressButton } from '@/test/support/userActions';

const demoLedger = createDemoLedger('2027-01');
const totalLedger = createLedger({ '2026-12': { total: 5000_00 } });

const getButton = (name) => screen.getByRole('button', { name });

function listAssetNames() {
  return screen.getAllByText(/^(Everyday|Rainy day|Index fund)$/).map((element) => element.props.children);
}

async function chooseOption(name) {
  await pressButton('Account options');
  await pressButton(name);
}

describe('Accounts tab', () => {
  const renderTab = (ledger = demoLedger) => renderApp({ ledger, url: '/accounts' });

  test('opens with the totals of assets and liabilities', async () => {
    await renderTab();

    expect(screen.getByText('You have $23,141 and owe $7,802.')).toBeVisible();
  });

  test('shows the share of each asset kind', async () => {
    await renderTab();

    expect(screen.getByLabelText('Invested: 60 percent of what you have')).toBeVisible();
  });

  test('labels a row with its kind, latest balance and change', async () => {
    await renderTab();

    expect(getButton('Student loan, Debt, 7,420 US dollars, a change of minus 140 US dollars')).toBeVisible();
  });

  test('labels an archived account with its last month', async () => {
    await renderTab();

    expect(getButton(/^Old savings, Savings, archived after December 2025/)).toBeVisible();
  });

  test('flags a carried balance', async () => {
    await renderTab(createLedger({ '2026-11': { savings: 900_00 }, '2026-12': { checking: 100_00 } }));

    expect(getButton('Savings, Savings, 900 US dollars, carried over')).toBeVisible();
  });

  test('opens the account form from the empty state', async () => {
    await renderTab(createLedger({}));

    await pressButton('Add an account');

    expect(screen.getByRole('heading', { name: 'New account' })).toBeVisible();
  });

  test('starts the conversion when adding an account to a total', async () => {
    await renderTab(totalLedger);

    await pressButton('Add account');

    expect(screen).toHavePathname('/convert');
  });

  test('reorders by screen-reader action', async () => {
    await renderTab();

    await performAccessibilityAction(getButton(/^Index fund/), 'up');

    expect(listAssetNames()).toEqual(['Everyday', 'Index fund', 'Rainy day']);
  });

  test('offers no move beyond the first row', async () => {
    await renderTab();

    expect(getButton(/^Everyday/)).toHaveProp('accessibilityActions', [{ name: 'down', label: 'Move down' }]);
  });

  test('persists an order that was set by button', async () => {
    const adapters = await renderTab();

    await pressButton('Reorder accounts');
    await pressButton('Move Everyday down');
    await pressButton('Move Everyday down');
    await restartApp(adapters, '/accounts');

    expect(listAssetNames()).toEqual(['Rainy day', 'Index fund', 'Everyday']);
  });
});

describe('account detail', () => {
  test.each([
    ['savings', 'The balance is $6,850, up $100 since November.'],
    ['investment', 'It is worth $13,895, up $598 since November.'],
    ['debt', 'You owe $7,420, down $140 since November.'],
    ['old_savings', 'This account is archived from January 2026, with a last balance of $1,200.'],
  ])('opens with a sentence for %s', async (id, expectedSentence) => {
    await renderApp({ ledger: demoLedger, url: `/account/${id}` });

    expect(screen.getByText(expectedSentence)).toBeVisible();
  });

  test('summarizes its chart', async () => {
    await renderApp({ ledger: demoLedger, url: '/account/savings' });

    expect(screen.getByRole('adjustable')).toHaveAccessibleName(
      'Balance chart: from 4,100 US dollars in July 2025 to 6,850 US dollars in December 2026.',
    );
  });

  test('opens a month for editing', async () => {
    await renderApp({ ledger: demoLedger, url: '/account/savings' });

    await pressButton('November 2026, 6,750 US dollars, a change of plus 150 US dollars');

    expect(getInput('Rainy day balance')).toHaveDisplayValue('6750');
  });

  test('offers to record an account without a balance', async () => {
    await renderApp({ ledger: createLedger({}, { accounts: { savings: {} } }), url: '/account/savings' });

    expect(getButton('Record January')).toBeVisible();
  });

  test.each(['/account/unknown', '/account-form?id=unknown', '/archive-account?id=unknown'])(
    'reports a missing account at %s',
    async (url) => {
      await renderApp({ ledger: demoLedger, url });

      expect(screen.getByText('This account is not here')).toBeVisible();
    },
  );
});

describe('archiving', () => {
  const carriedLedger = createLedger({
    '2026-11': { checking: 100_00, savings: 900_00 },
    '2026-12': { checking: 1000_00 },
  });
  const renderForm = () => renderApp({ ledger: carriedLedger, url: '/archive-account?id=savings' });

  test('defaults to the month after the latest entry', async () => {
    await renderApp({ ledger: carriedLedger, url: '/account/savings' });

    await chooseOption('Archive account');
    await pressButton('Archive account');

    expect(screen.getByText(/^This account is archived from January 2027/)).toBeVisible();
  });

  test('cannot exclude a stored balance', async () => {
    await renderForm();

    await pressButton('Previous month');

    expect(getButton('Previous month')).toBeDisabled();
  });

  test('warns about a recorded month that would lose its carried balance', async () => {
    await renderForm();

    await pressButton('Previous month');

    expect(screen.getByRole('alert')).toHaveTextContent(/carried over in December 2026/);
  });

  test('does not offer to reopen a converted total', async () => {
    const ledger = createLedger(
      { '2026-11': { total: 100_00 }, '2026-12': { checking: 200_00 } },
      { accounts: { total: { archivedFromMonth: '2026-12' }, checking: { includeFromMonth: '2026-12' } } },
    );
    await renderApp({ ledger, url: '/account/total' });

    await pressButton('Account options');

    expect(screen.queryByText('Reopen account', { includeHiddenElements: true })).toBeNull();
  });
});

describe('deleting', () => {
  const ledger = createLedger({
    '2026-11': { savings: 900_00 },
    '2026-12': { checking: 100_00, savings: 950_00 },
  });

  async function openConfirmation() {
    const adapters = await renderApp({ ledger, url: '/accounts' });
    await pressButton(/^Savings, /);
    await chooseOption('Delete account');
    return adapters;
  }

  test('names the balances that it removes', async () => {
    await openConfirmation();

    expect(screen.getByText(/its 2 balances from November 2026 to December 2026/)).toBeVisible();
  });

  test('names the months that it leaves empty', async () => {
    await openConfirmation();

    expect(screen.getByText(/also removes November 2026, including pay and notes/)).toBeVisible();
  });

  describe('after a conversion', () => {
    const convertedAccount = { includeFromMonth: '2026-11', isPreexisting: false };
    const convertedLedger = createLedger(
      {
        '2026-10': { total: 5000_00 },
        '2026-11': { checking: 5800_00, debt: 500_00, investment: 9000_00 },
        '2026-12': { checking: 5100_00, savings: 1000_00 },
      },
      {
        accounts: {
          total: { archivedFromMonth: '2026-11' },
          checking: convertedAccount,
          debt: convertedAccount,
          investment: { includeFromMonth: '2026-11' },
          savings: { includeFromMonth: '2026-12', isPreexisting: false },
        },
      },
    );

    test.each([
      ['checking', /Your earlier totals include it, so its \$5,800 will count as spent in November 2026/],
      ['debt', /its \$500 will count as saved in November 2026/],
      ['savings', /It was added as new, so its \$1,000 will count as spent in December 2026/],
      ['investment', /savings rate\. Archiving keeps its history\.$/],
    ])('states the effect on saving for %s', async (accountId, expectedText) => {
      await renderApp({ ledger: convertedLedger, url: `/account/${accountId}` });

      await chooseOption('Delete account');

      expect(screen.getByText(expectedText)).toBeVisible();
    });
  });

  test('returns to the recalculated list', async () => {
    await openConfirmation();

    await pressButton('Delete account');

    expect(screen.getByText('You have $100 and owe nothing.')).toBeVisible();
  });

  test('offers archiving instead', async () => {
    await openConfirmation();

    await pressButton('Archive instead');

    expect(getButton('Archive from: January 2027')).toBeVisible();
  });

  test('changes nothing when cancelled', async () => {
    const adapters = await openConfirmation();

    await pressButton('Cancel');

    expect(readStoredState(adapters).ledger).toEqual(ledger);
  });
});
