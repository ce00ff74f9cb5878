import { screen } from '@testing-library/react-native';

import { createLedger } from '@/dev/ledgers/createLedger';
import { createTestAdapters } from '@/test/support/createTestAdapters';
import { readStoredState, renderApp } from '@/test/support/renderApp';
import { changeAppState } from '@/test/support/systemEvents';
import { advanceTimers, pressButton } from '@/test/support/userActions';
import * as netWorthSentence from '@/components/home/describeNetWorth';

const LEDGER = createLedger({ '2027-01': { total: 5000_00 } });

async function failOneWrite() {
  const adapters = await renderApp({ ledger: LEDGER });
  adapters.storage.isWriteFailing = true;
  await pressButton('Hide amounts');
  adapters.storage.isWriteFailing = false;
  return adapters;
}

/** Makes Home throw while rendering, until the returned spy is restored. */
function injectRenderError() {
  jest.mocked(console.error).mockImplementation(() => undefined);
  return jest.spyOn(netWorthSentence, 'describeNetWorth').mockImplementation(() => {
    throw new Error('Simulated render error');
  });
}

describe('a failed write', () => {
  test('shows a banner', async () => {
    await failOneWrite();

    expect(screen.getByRole('alert')).toHaveTextContent(/not saved yet/);
  });

  test('is announced', async () => {
    const { screenReader } = await failOneWrite();

    expect(screenReader.announceText).toHaveBeenCalledWith(expect.stringContaining('not saved yet'));
  });

  test('is stored by Retry', async () => {
    const adapters = await failOneWrite();

    await pressButton('Retry');

    expect(readStoredState(adapters).settings.areAmountsHidden).toBe(true);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('is stored when the app goes to the background', async () => {
    const adapters = await failOneWrite();

    await changeAppState('background');

    expect(readStoredState(adapters).settings.areAmountsHidden).toBe(true);
  });

  test('stays in memory through a render error', async () => {
    const { storage, clock } = await renderApp({ ledger: LEDGER });
    storage.isWriteFailing = true;
    await pressButton('Hide amounts');
    const renderError = injectRenderError();
    // A new month renders Home again.
    clock.now = new Date(2027, 1, 1);
    await changeAppState('active');
    renderError.mockRestore();

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Show amounts' })).toBeVisible();
  });
});

test('a render error shows an explanation', async () => {
  const renderError = injectRenderError();

  await renderApp({ ledger: LEDGER });
  renderError.mockRestore();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
});

test('a read that takes ten seconds still opens the data', async () => {
  const adapters = createTestAdapters();
  const { getItem } = adapters.storage;
  adapters.storage.getItem = (key) =>
    new Promise((resolve) => setTimeout(() => resolve(getItem(key)), 10_000));
  await renderApp({ adapters, ledger: LEDGER });

  await advanceTimers(10_000);

  expect(screen.getByText('Your net worth is $5,000.')).toBeVisible();
});

test('an unknown link opens Home', async () => {
  await renderApp({ ledger: LEDGER, url: '/unknown/route' });

  expect(screen.getByRole('heading', { name: 'Home' })).toBeVisible();
});
