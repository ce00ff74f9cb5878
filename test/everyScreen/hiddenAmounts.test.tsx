import { readdirSync } from 'node:fs';
import { sep } from 'node:path';

import { screen } from '@testing-library/react-native';

import { createDemoLedger } from '@/dev/ledgers/createDemoLedger';
import { createTotalLedger } from '@/dev/ledgers/edgeCaseLedgers';
import { createPickedFile } from '@/test/support/createFakeFiles';
import { renderApp } from '@/test/support/renderApp';
import { SCREEN_URLS } from '@/test/support/screenUrls';
import { performAccessibilityAction, pressButton, pressControl, typeText } from '@/test/support/userActions';

const DEMO_LEDGER = createDemoLedger('2027-01');
const TEXT_PROP_NAMES = ['aria-label', 'aria-valuetext', 'accessibilityLabel', 'accessibilityHint', 'value'];
/** Digits beside the currency, or a number of three or more digits that is neither a year nor a percentage. */
const AMOUNT = /\$\d|\d US dollar|\b(?!20[23]\d\b)\d{3,}\b(?!%| percent)/;

function renderHidden(url, ledger = DEMO_LEDGER) {
  return renderApp({ ledger, url, settings: { areAmountsHidden: true } });
}

/** Returns every displayed or spoken text that contains an amount, also on covered screens. */
function listTextsWithAmounts() {
  return screen.root
    .findAll((element) => typeof element.type === 'string')
    .flatMap(({ children, props }) => [...children, ...TEXT_PROP_NAMES.map((name) => props[name])])
    .filter((text) => typeof text === 'string' && AMOUNT.test(text));
}

test('the list of URLs covers every route', () => {
  const routeNames = readdirSync('app/(main)', { recursive: true })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => path.replace('.tsx', '').replaceAll(sep, '/'));

  expect(Object.keys(SCREEN_URLS).sort()).toEqual(routeNames.sort());
});

test('the search finds amounts while they are shown', async () => {
  await renderApp({ ledger: DEMO_LEDGER, url: '/rate' });

  expect(listTextsWithAmounts()).toEqual(expect.arrayContaining(['$15,339', '15,339', '$5k']));
});

test.each([
  ...Object.values(SCREEN_URLS),
  '/goal/laptop',
  '/archive-account?id=investment',
  '/entry?saleAccountId=investment',
])('%s shows no amount', async (url) => {
  await renderHidden(url);

  expect(listTextsWithAmounts()).toEqual([]);
});

test('the chart tooltip shows no amount', async () => {
  await renderHidden('/');

  await performAccessibilityAction(screen.getByRole('adjustable'), 'decrement');

  expect(listTextsWithAmounts()).toEqual([]);
});

test('the paid-in correction shows no amount', async () => {
  await renderHidden('/entry?month=2026-09');

  await pressButton('Index fund: same as August');

  expect(listTextsWithAmounts()).toEqual([]);
});

test('an invalid field shows no amount after it is left', async () => {
  await renderHidden('/entry');

  await typeText('Everyday balance', '2480.1.0');

  expect(listTextsWithAmounts()).toEqual([]);
});

test('the question about a removed paid-in amount shows no amount', async () => {
  await renderHidden('/history');

  await performAccessibilityAction(screen.getByRole('button', { name: /^November 2026/ }), 'remove');
  await pressButton('Remove month');

  expect(screen.getByRole('heading', { name: 'Keep the paid-in amount?' })).toBeVisible();
  expect(listTextsWithAmounts()).toEqual([]);
});

test('the comparison with a converted total shows no amount', async () => {
  await renderHidden('/convert', createTotalLedger('2027-01'));

  await pressControl('checkbox', 'Savings');
  await pressButton('Continue');

  expect(listTextsWithAmounts()).toEqual([]);
});

test('the import preview shows no amount', async () => {
  const { files } = await renderHidden('/import');
  files.pickedFile = createPickedFile(
    'money.csv',
    'Month,Everyday,Total\n2026-11,4321,4321\n2026-12,5432,9876',
  );

  await pressButton(/^Choose/);

  expect(screen.getByRole('heading', { name: 'Check your import' })).toBeVisible();
  expect(listTextsWithAmounts()).toEqual([]);
});
