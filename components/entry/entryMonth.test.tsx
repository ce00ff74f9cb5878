import { screen } from '@testing-library/react-native';

import { createLedger } from '@/dev/ledgers/createLedger';
import { openEntry } from '@/test/support/entryActions';
import { renderApp } from '@/test/support/renderApp';
import { advanceTimers, getInput, pickMonth, pressButton, typeText } from '@/test/support/userActions';

const ledger = createLedger({ '2026-12': { checking: 2000_00 } });

describe('month', () => {
  test.each(['', '?month=2027-02', '?month=2026-13', '?month=1969-12'])(
    'is the current one at /entry%s',
    async (query) => {
      await renderApp({ ledger, url: `/entry${query}` });

      expect(screen.getByRole('button', { name: 'Month: January 2027' })).toBeVisible();
      expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
    },
  );

  test('shows the stored balances of a picked month', async () => {
    await renderApp({ ledger, url: '/entry' });

    await pickMonth('Month', '2026-12');

    expect(getInput('Checking balance')).toHaveDisplayValue('2000');
  });

  test.each(['Previous month', 'Close'])('keeps the draft if the user cancels %s', async (buttonName) => {
    await renderApp({ ledger });
    await openEntry('2027-01');
    await typeText('Checking balance', '2100');

    await pressButton(buttonName);
    await pressButton('Keep editing');

    expect(getInput('Checking balance')).toHaveDisplayValue('2100');
  });

  test('renders the fields of the new month after the draft is discarded', async () => {
    const convertedLedger = createLedger(
      { '2026-10': { total: 900_00 }, '2026-12': { checking: 100_00, investment: 1000_00 } },
      {
        accounts: {
          total: { archivedFromMonth: '2026-11' },
          checking: { includeFromMonth: '2026-11' },
          investment: { includeFromMonth: '2026-11' },
        },
      },
    );
    await renderApp({ ledger: convertedLedger, url: '/entry?month=2026-11' });
    await typeText('Investment balance', '950');

    await pressButton('Previous month');
    await pressButton('Discard changes');

    expect(getInput('Total balance')).toHaveDisplayValue('900');
    expect(screen.getByLabelText('Net worth: 900 US dollars')).toBeVisible();
  });

  test('can be changed from one without an active account', async () => {
    const laterLedger = createLedger({}, { accounts: { checking: { includeFromMonth: '2026-12' } } });
    await renderApp({ ledger: laterLedger, url: '/entry?month=2026-11' });

    await pressButton('Next month');

    expect(getInput('Checking balance')).toBeVisible();
  });
});

test('renders a field for an account that is added from the empty state', async () => {
  await renderApp({ ledger: createLedger({}), url: '/entry' });

  await pressButton('Add an account');
  await typeText('Name', 'Wallet');
  await pressButton('Save account');

  expect(getInput('Wallet balance')).toBeVisible();
});

describe('Save and add the month before', () => {
  test.each([1, 2])('continues in the empty first field at font scale %d', async (fontScale) => {
    const { screenReader } = await renderApp({ ledger, url: '/entry?month=2026-11', window: { fontScale } });
    await typeText('Checking balance', '1700');

    await pressButton('Save and add the month before');
    await advanceTimers(10);

    expect(screen.getByRole('button', { name: 'Month: October 2026' })).toBeVisible();
    expect(screenReader.focusElement.mock.lastCall[0].props).toMatchObject({
      'aria-label': 'Checking balance',
      value: '',
    });
  });

  test('is not offered if that month has an entry', async () => {
    await renderApp({ ledger, url: '/entry' });

    await typeText('Checking balance', '2300');

    expect(screen.queryByRole('button', { name: 'Save and add the month before' })).toBeNull();
  });
});
