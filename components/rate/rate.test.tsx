import { screen } from '@testing-library/react-native';
import { cumsum } from 'd3-array';

import { createDemoLedger } from '@/dev/ledgers/createDemoLedger';
import { createLedger } from '@/dev/ledgers/createLedger';
import { createSparseLedger } from '@/dev/ledgers/createSparseLedger';
import { createExtremeLedger } from '@/dev/ledgers/edgeCaseLedgers';
import { addMonths } from '@/lib/domain/month';
import { renderApp } from '@/test/support/renderApp';
import { pressButton } from '@/test/support/userActions';

const DEMO_LEDGER = createDemoLedger('2027-01');

/** Creates a first entry and then one for each of `savings`, ending in December 2026. */
function createSavingLedger(savings, netIncome = null) {
  const totals = [...cumsum([5000_00, ...savings])];
  const rows = totals.map((total, index) => [addMonths('2026-12', index - savings.length), { total }]);
  const ledger = createLedger(Object.fromEntries(rows));
  return { ...ledger, entries: ledger.entries.map((entry) => ({ ...entry, netIncome })) };
}

const renderRate = (ledger, window = {}) => renderApp({ ledger, url: '/rate', window });
const getRow = (monthName) => screen.getByLabelText(new RegExp(`^${monthName}: `));

describe('summary', () => {
  test.each([
    ['You save a steady $300 a month.', [300_00, 300_00, 300_00]],
    ['You save about $300 a month, very likely between $130 and $470.', [200_00, 300_00, 400_00]],
    [
      'Your savings rate is about −$300 a month, very likely between −$470 and −$130.',
      [-200_00, -300_00, -400_00],
    ],
    ['Your savings rate is a steady $0 a month.', [0, 0, 0]],
    ['Record 1 more month to see your savings rate.', [300_00, 300_00]],
  ])('opens with "%s"', async (sentence, savings) => {
    await renderRate(createSavingLedger(savings));

    expect(screen.getByText(sentence)).toBeVisible();
  });

  test('offers the first month if there is no entry', async () => {
    await renderRate(createLedger({}, { accounts: { total: {} } }));

    expect(screen.getByRole('button', { name: 'Record your first month' })).toBeVisible();
  });

  test('shows the progress instead of the fit while collecting', async () => {
    await renderRate(createSavingLedger([300_00]));

    expect(screen.getByText('Collecting: 2 of 4 months')).toBeVisible();
    expect(screen.queryByText('Best fit')).toBeNull();
  });

  test('lists the fit, the range and the number of months', async () => {
    await renderRate(createSavingLedger([200_00, 300_00, 400_00]));

    expect(screen.getByLabelText('Best fit: 300 US dollars a month')).toBeVisible();
    expect(
      screen.getByLabelText('90% range: between 130 US dollars and 470 US dollars per month'),
    ).toBeVisible();
    expect(screen.getByLabelText('Months used: 4')).toBeVisible();
  });

  test('shows the rate as a share of take-home pay', async () => {
    await renderRate(createSavingLedger([200_00, 300_00, 400_00], 3000_00));

    expect(
      screen.getByLabelText('Of take-home pay: 10 percent, likely between 4 percent and 16 percent'),
    ).toBeVisible();
  });

  test('shows the last 12 months of a longer history as a second figure', async () => {
    await renderRate(createSavingLedger([9000_00, ...Array(12).fill(500_00)]));

    expect(
      screen.getByLabelText(
        'Last 12 months: 500 US dollars, likely between 500 US dollars and 500 US dollars per month',
      ),
    ).toBeVisible();
  });

  test('omits the second figure if the last 12 months are the whole history', async () => {
    await renderRate(createSavingLedger(Array(12).fill(500_00)));

    expect(screen.queryByText('Last 12 months')).toBeNull();
  });
});

describe('table', () => {
  test('reads a row as one sentence with every column', async () => {
    await renderRate(DEMO_LEDGER);

    expect(getRow('August 2026')).toHaveAccessibleName(
      'August 2026: net worth 12,138 US dollars, change minus 39 US dollars, price effect plus 215 US dollars, ' +
        'goals spent 1,200 US dollars, adjusted saving plus 946 US dollars, 28 percent of take-home pay',
    );
  });

  test('rounds a row with cents so that it adds up', async () => {
    const table = {
      '2026-11': { investment: 1000_00 },
      '2026-12': { investment: { amount: 1250_85, paidIn: 200_40 } },
    };

    await renderRate(createLedger(table));

    expect(getRow('December 2026')).toHaveTextContent(['Dec', '1,251', '+251', '+51', '–', '+200'].join(''));
  });

  test.each([
    ['an opening balance', 'October 2026', /\+\$24,301 newly tracked/],
    ['an empty paid-in amount', 'November 2026', /Paid in is empty for Pension and counts as zero/],
    ['a gap', 'September 2026', /Change since April/],
  ])('explains %s in its month', async (_case, monthName, expectedText) => {
    await renderRate(createSparseLedger('2027-01'));

    expect(getRow(monthName)).toHaveTextContent(expectedText);
  });

  test('shows earlier months on request', async () => {
    await renderRate(DEMO_LEDGER);

    await pressButton('Show all 17 months');

    expect(getRow('July 2026')).toBeVisible();
  });

  test('virtualizes 300 months', async () => {
    await renderRate(createSavingLedger(Array(299).fill(300_00)));

    await pressButton('Show all 300 months');

    expect(screen.getAllByLabelText(/: net worth /).length).toBeLessThan(30);
  });

  test.each([
    ['a width of 320 points', DEMO_LEDGER, { width: 320 }],
    ['200% text', DEMO_LEDGER, { fontScale: 2 }],
    ['the largest amounts', createExtremeLedger('2027-01'), {}],
  ])('stacks labelled cells with %s', async (_case, ledger, window) => {
    await renderRate(ledger, window);

    expect(getRow('December 2026')).toHaveTextContent(/Adjusted saving/);
  });
});
