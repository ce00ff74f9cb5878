import { fireEvent, screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';
import fc from 'fast-check';

import { createDemoLedger } from '@/dev/ledgers/createDemoLedger';
import { createGoal, createLedger } from '@/dev/ledgers/createLedger';
import { createRandomLedger } from '@/dev/ledgers/createRandomLedger';
import { createSparseLedger } from '@/dev/ledgers/createSparseLedger';
import { removeMonth, requestMonthRemoval } from '@/test/support/historyActions';
import { readStoredState, renderApp } from '@/test/support/renderApp';
import { advanceTimers, performAccessibilityAction, pressButton } from '@/test/support/userActions';

const DEMO_LEDGER = createDemoLedger('2027-01');
const SPARSE_LEDGER = createSparseLedger('2027-01');
const INVESTMENT_LEDGER = createLedger({
  '2026-10': { investment: 1000_00 },
  '2026-11': { investment: { amount: 1250_00, paidIn: 200_00 } },
  '2027-01': { investment: { amount: 1400_00, paidIn: 100_00 } },
});

const renderHistory = (ledger) => renderApp({ ledger, url: '/history' });
const getRow = (monthName) => screen.getByRole('button', { name: new RegExp(`^${monthName},`) });

/** Returns the cents of the spoken amount in the label of `element`. */
function readSpokenAmount(element) {
  const label = element.props['aria-label'];
  const magnitude = Math.round(100 * Number(label.replace(/[^\d.]/g, '')));
  return label.includes('minus') ? -magnitude : magnitude;
}

describe('list', () => {
  test('names the only month of a history with one entry', async () => {
    await renderHistory(createLedger({ '2027-01': { total: 5000_00 } }));

    expect(screen.getByText('You have recorded 1 month, January 2027.')).toBeVisible();
  });

  test('reads a row as one sentence with the currency', async () => {
    await renderHistory(createLedger({ '2026-11': { checking: 900_00 }, '2026-12': { checking: 660_50 } }));

    expect(getRow('December 2026')).toHaveAccessibleName(
      'December 2026, net worth 660.50 US dollars, a change of minus 239.50 US dollars',
    );
  });

  test.each([
    ['Change since August', 'October 2026', DEMO_LEDGER],
    ['Laptop redeemed', 'August 2026', DEMO_LEDGER],
    ['Tax refund', 'June 2026', DEMO_LEDGER],
    ['1 carried over', 'December 2026', SPARSE_LEDGER],
    ['Total only', 'April 2026', SPARSE_LEDGER],
  ])('includes "%s" in the row of %s', async (mark, monthName, ledger) => {
    await renderHistory(ledger);

    expect(getRow(monthName)).toHaveAccessibleName(new RegExp(mark));
  });

  test('shows a gap of decades as one row', async () => {
    await renderHistory(SPARSE_LEDGER);

    expect(getRow('February 1970 to March 2026')).toHaveAccessibleName(/No entry for 674 months$/);
  });

  test('renders at most 12 of 300 months initially', async () => {
    await renderHistory(createRandomLedger({ accountCount: 2, monthCount: 300, goalCount: 0 }, '2026-12', 1));

    expect(screen.getAllByRole('button', { name: /^Actions for/ }).length).toBeLessThanOrEqual(12);
  });

  test.each([
    ['a row', /^November 2026,/, '2026-11'],
    ['a gap', 'December 2026, No entry', '2026-12'],
    ['the add button', 'Add a month', '2026-12'],
  ])('opens the entry form from %s', async (_control, name, expectedMonth) => {
    await renderHistory(INVESTMENT_LEDGER);

    await pressButton(name);

    expect(routerScreen).toHavePathnameWithParams(`/entry?month=${expectedMonth}`);
  });
});

describe('year summary', () => {
  test('splits the change into saving, price effect and goal spending', async () => {
    await renderHistory(DEMO_LEDGER);

    expect(screen.getByLabelText('Change in net worth: plus 7,349 US dollars')).toBeVisible();
    expect(screen.getByLabelText('Saved: plus 6,874 US dollars')).toBeVisible();
    expect(screen.getByLabelText('Price effect: plus 1,675 US dollars')).toBeVisible();
    expect(screen.getByLabelText('Goals spent: minus 1,200 US dollars')).toBeVisible();
  });

  test('names its base month if that is not the previous December', async () => {
    await renderHistory(INVESTMENT_LEDGER);

    expect(screen.getByLabelText('Change since November 2026: plus 150 US dollars')).toBeVisible();
  });

  test('shows parts that sum to the change for any amounts with cents', async () => {
    const amountsArbitrary = fc.array(fc.integer({ min: 1, max: 99_999_99 }), { minLength: 6, maxLength: 6 });
    const property = fc.asyncProperty(amountsArbitrary, async ([start, middle, end, paidIn, debt, spent]) => {
      const redemption = { reachedMonth: '2026-01', redeemedMonth: '2026-06', redeemedAmount: spent };
      const goal = createGoal('trip', { target: 1, startMonth: '2026-01', state: 'redeemed', ...redemption });
      const table = {
        '2025-12': { investment: start },
        '2026-05': { investment: middle },
        '2026-12': { investment: { amount: end, paidIn }, debt },
      };
      await renderHistory(createLedger(table, { goals: [goal] }));

      const parts = screen.getAllByLabelText(/^(Saved|Price effect|Goals spent|Newly tracked): /);
      const partSum = parts.reduce((total, part) => total + readSpokenAmount(part), 0);

      expect(partSum).toBe(readSpokenAmount(screen.getByLabelText(/^Change in net worth: /)));
    });

    await fc.assert(
      property.afterEach(() => screen.unmount()),
      { numRuns: 10 },
    );
  });
});

describe('removal', () => {
  test('names what is deleted', async () => {
    await renderHistory(DEMO_LEDGER);

    await requestMonthRemoval('June 2026');

    expect(screen.getByText(/^This deletes its 5 balances, take-home pay and note\./)).toBeVisible();
  });

  test.each([
    ['The sale of Property moves to December 2026', { '2026-12': { checking: 950_00 } }],
    ['It also undoes the sale of Property', {}],
  ])('states "%s" before a sale is removed', async (expectedText, laterEntries) => {
    const table = {
      '2026-10': { property: 900_00 },
      '2026-11': { property: { amount: 0, paidIn: -950_00 } },
      ...laterEntries,
    };
    await renderHistory(createLedger(table, { accounts: { property: { archivedFromMonth: '2026-12' } } }));

    await requestMonthRemoval('November 2026');

    expect(screen.getByText(expectedText, { exact: false })).toBeVisible();
  });

  test('keeps the net worth of a month that carries a balance of the removed first month', async () => {
    await renderHistory(
      createLedger({ '2026-11': { checking: 100_00, savings: 900_00 }, '2026-12': { checking: 200_00 } }),
    );

    await removeMonth('November 2026');

    expect(getRow('December 2026')).toHaveAccessibleName('December 2026, net worth 1,100 US dollars');
  });

  test('asks for confirmation after a swipe', async () => {
    await renderHistory(INVESTMENT_LEDGER);

    fireEvent(getRow('October 2026'), 'swipeableWillOpen');
    await advanceTimers();

    expect(screen.getByRole('heading', { name: 'Remove October 2026?' })).toBeVisible();
  });

  test('asks for confirmation after the screen-reader action', async () => {
    await renderHistory(INVESTMENT_LEDGER);

    await performAccessibilityAction(getRow('October 2026'), 'remove');

    expect(screen.getByRole('heading', { name: 'Remove October 2026?' })).toBeVisible();
  });

  test.each([
    ['confirmation', requestMonthRemoval],
    ['paid-in question', removeMonth],
  ])('changes nothing if the %s is cancelled', async (_dialog, openDialog) => {
    const adapters = await renderHistory(INVESTMENT_LEDGER);
    await openDialog('November 2026');

    await pressButton('Cancel');

    expect(readStoredState(adapters).ledger).toEqual(INVESTMENT_LEDGER);
  });

  test('names the paid-in amount and the month that would take it', async () => {
    await renderHistory(INVESTMENT_LEDGER);

    await removeMonth('November 2026');

    expect(screen.getByText(/\$200 paid into Investment\. Keeping it adds it to January 2027/)).toBeVisible();
  });

  test('discards the paid-in amount on request', async () => {
    const adapters = await renderHistory(INVESTMENT_LEDGER);
    await removeMonth('November 2026');

    await pressButton('Remove it too');

    const [october, , january] = INVESTMENT_LEDGER.entries;
    expect(readStoredState(adapters).ledger.entries).toEqual([october, january]);
  });

  test('shows the empty state after the only month is removed', async () => {
    await renderHistory(createLedger({ '2027-01': { total: 5000_00 } }));

    await removeMonth('January 2027');

    expect(screen.getByRole('button', { name: 'Record your first month' })).toBeVisible();
  });
});
