import { screen } from '@testing-library/react-native';

import * as chartPaths from '@/components/chart/chartPaths';
import { createDemoLedger } from '@/dev/ledgers/createDemoLedger';
import { createLedger } from '@/dev/ledgers/createLedger';
import { renderApp, restartApp } from '@/test/support/renderApp';
import { changeAppState } from '@/test/support/systemEvents';
import { performAccessibilityAction, pressButton, pressControl } from '@/test/support/userActions';

const DEMO_LEDGER = createDemoLedger('2027-01');

test.each([
  [{ '2027-01': { total: 5000_00 } }, 'Your net worth is $5,000.'],
  [
    { '2026-12': { total: 4650_00 }, '2027-01': { total: 5000_40 } },
    'Your net worth is $5,000, up $350 since December.',
  ],
  [
    { '2026-12': { total: 100_00 }, '2027-01': { total: -140_00 } },
    'Your net worth is −$140, down $240 since December.',
  ],
  [
    { '2026-01': { total: 900_00 }, '2027-01': { total: 900_00 } },
    'Your net worth is $900, unchanged since January 2026.',
  ],
])('opens with the sentence for case %#', async (table, expectedSentence) => {
  await renderApp({ ledger: createLedger(table) });

  expect(screen.getByText(expectedSentence)).toBeVisible();
});

test('speaks amounts with the name of the currency', async () => {
  await renderApp({ ledger: createLedger({ '2027-01': { total: -240_00 } }) });

  expect(screen.getByLabelText('Your net worth is minus 240 US dollars.')).toBeVisible();
});

test('hides the rate with three entries', async () => {
  await renderApp({
    ledger: createLedger({
      '2026-11': { total: 100_00 },
      '2026-12': { total: 200_00 },
      '2027-01': { total: 300_00 },
    }),
  });

  expect(screen.getByText('Collecting: 3 of 4 months')).toBeVisible();
  expect(screen.queryByText('Saving per month')).toBeNull();
});

test('flags a net worth that includes a carried balance', async () => {
  await renderApp({
    ledger: createLedger({ '2026-12': { checking: 1_00, savings: 2_00 }, '2027-01': { checking: 3_00 } }),
  });

  expect(screen.getByText('Includes 1 balance carried over')).toBeVisible();
});

describe('the main button', () => {
  test.each([
    ['2027-01', 'Edit January'],
    ['2026-12', 'Record January'],
    ['2026-11', 'Record December'],
  ])('after an entry for %s is "%s" before the reference day', async (month, name) => {
    await renderApp({ ledger: createLedger({ [month]: { total: 1_00 } }), settings: { referenceDay: 25 } });

    expect(screen.getByRole('button', { name })).toBeVisible();
  });

  test('updates the current month when the app returns to the foreground', async () => {
    const { clock } = await renderApp({ ledger: createLedger({ '2027-01': { total: 1_00 } }) });
    await changeAppState('background');

    clock.now = new Date(2027, 1, 1, 8);
    await changeAppState('active');

    expect(screen.getByRole('button', { name: 'Record February' })).toBeVisible();
  });
});

describe('the chart', () => {
  test('selects a month without rendering the plot again', async () => {
    await renderApp({ ledger: DEMO_LEDGER });
    const createSeriesPaths = jest.spyOn(chartPaths, 'createSeriesPaths');

    await performAccessibilityAction(screen.getByRole('adjustable'), 'decrement');

    expect(screen.getByText('November 2026')).toBeVisible();
    expect(createSeriesPaths).not.toHaveBeenCalled();
  });

  test('summarizes the selected period', async () => {
    await renderApp({ ledger: DEMO_LEDGER });

    await pressControl('radio', '6 months');

    expect(screen.getByRole('adjustable')).toHaveAccessibleName(
      'Net worth chart: from 11,628 US dollars in June 2026 to 15,339 US dollars in December 2026.',
    );
  });

  test('includes the note in the accessibility value of a selected month', async () => {
    const ledger = createLedger(
      { '2026-12': { total: 900_00 }, '2027-01': { total: 950_00 } },
      { entries: { '2026-12': { note: 'New job' } } },
    );
    await renderApp({ ledger });

    await performAccessibilityAction(screen.getByRole('adjustable'), 'decrement');

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: 'December 2026, 900 US dollars, New job',
    });
  });
});

test('persists areAmountsHidden', async () => {
  const adapters = await renderApp({ ledger: createLedger({ '2027-01': { total: 5000_00 } }) });

  await pressButton('Hide amounts');
  await restartApp(adapters);

  expect(screen.getByText('Your net worth is ••••.')).toBeVisible();
});
