import type { Page } from '@playwright/test';

import { defineState } from '../support/defineState';
import { chooseCsvFile, createHistoryLines } from '../support/importActions';
import { pressButtons, pressControl, typeText } from '../support/userActions';

const HISTORY_LINES = createHistoryLines();
const IRREGULAR_LINES = [
  'Month,Everyday,Old savings,Pension,Visa,Total,Change,Notes',
  'Aug 2026,2000,1500,,-300,3200,,',
  'Sep 2026,2300,1500,,-300,3500,9%,',
  'Oct 2026,4100,,,-300,3800,9%,Closed the old account',
  'Nov 2026,4400,,18000,-300,22100,482%,',
  'Dec 2026,4700,,18100,-300,22500,2%,',
  'Jan 2027,0,0,0,0,0,,',
  'Feb 2027,0,0,0,0,0,,',
];
const SALE_LINES = [
  'Month,Checking,House,Index fund',
  '2026-10,1000,300000,20000',
  '2026-11,321300,,20100',
  '2026-12,341700,,0',
];
const PENSION_LINES = [
  'month,account,kind,amount,paid_in,net_income',
  '2026-10,Total,total,7400,,',
  '2026-11,Total,total,7700,,',
  '2026-12,Checking,checking,8000,,',
  '2026-12,Pension,investment,40000,,',
];
const EXTREME_LINES = [
  'Month,Joint investment account for the children and their future,Mortgage on the house by the lake in the north,Total',
  '2026-11,,-1,-1',
  '2026-12,999999999999.99,-999999999999.99,0',
  '2027-01,999999999999.99,-1,999999999998.99',
];

function defineImportState(
  name: string,
  scenario: string,
  lines: string[],
  reachState?: (page: Page) => Promise<unknown>,
) {
  defineState(`import-${name}`, `/import?scenario=${scenario}`, async (page) => {
    await chooseCsvFile(page, lines);
    await reachState?.(page);
  });
}

function scrollToHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true }).evaluate((element) => element.scrollIntoView());
}

defineState('import-start', '/import?scenario=empty');
defineState('import-not-utf8', '/import?scenario=empty', (page) =>
  chooseCsvFile(page, HISTORY_LINES, 'utf16le'),
);
defineImportState('bad-cell', 'empty', ['Month,Cash', '2026-01,100', '2026-02,1.2.3']);
defineImportState('date-order', 'empty', ['Date,Cash', '02/03/2026,100', '03/04/2026,200']);

defineImportState('preview', 'empty', HISTORY_LINES);
defineImportState('accounts', 'empty', HISTORY_LINES, (page) => scrollToHeading(page, 'Accounts'));
defineImportState('all-months', 'empty', HISTORY_LINES, (page) => pressButtons(page, 'Show all 60 months'));
defineImportState('paid-in-error', 'empty', HISTORY_LINES, async (page) => {
  await typeText(page, 'Index fund paid in each month', '1.2.3');
  await pressButtons(page, 'Import');
});
defineImportState('done', 'empty', HISTORY_LINES, (page) => pressButtons(page, 'Import'));

defineImportState('questions', 'empty', IRREGULAR_LINES, (page) => scrollToHeading(page, 'Is this right?'));
defineImportState('warnings', 'demo', IRREGULAR_LINES);
defineImportState('changed-months', 'demo', IRREGULAR_LINES, (page) => scrollToHeading(page, 'Months'));
defineImportState('account-sheet', 'demo', IRREGULAR_LINES, (page) => pressButtons(page, /^Visa,/));
defineImportState('match-sheet', 'demo', IRREGULAR_LINES, (page) =>
  pressButtons(page, /^Visa,/, /^Import into/),
);

defineImportState('sale', 'empty', SALE_LINES, (page) => scrollToHeading(page, 'Is this right?'));
defineImportState('sale-error', 'empty', SALE_LINES, async (page) => {
  await typeText(page, 'House sold for', '-5');
  await pressButtons(page, 'Import');
});

defineImportState('outside-total', 'empty', PENSION_LINES, (page) =>
  scrollToHeading(page, 'What was in your total?'),
);
defineImportState('total-question', 'collecting', ['Month,Cash', '2026-11,4400', '2026-12,4700']);
defineImportState('total-mismatch', 'collecting', HISTORY_LINES);
defineImportState('total-removal', 'collecting', HISTORY_LINES, async (page) => {
  await pressControl(page, 'radio', /^Use the file’s accounts/);
  await pressButtons(page, 'Import');
});
defineImportState('nothing-new', 'collecting', ['Month,Total', '2027-01,5000']);
defineImportState('nothing-selected', 'empty', ['Month,Cash', '2026-01,100'], (page) =>
  pressControl(page, 'checkbox', 'Import Cash'),
);

defineImportState('extreme', 'empty', EXTREME_LINES);
defineImportState('extreme-accounts', 'empty', EXTREME_LINES, (page) => scrollToHeading(page, 'Accounts'));
