import type { Page } from '@playwright/test';
import { range, sum } from 'd3-array';

import { addMonths } from '@/lib/domain/month';
import { formatShortMonth } from '@/lib/format/formatMonth';

import { pressButtons } from './userActions';

/**
 * Returns 60 months of 8 accounts. Each month, 450 goes into savings and debts, 200 into the fund and 150 into
 * the pension; prices move the rest.
 */
export function createHistoryLines() {
  const rows = range(60).map((index) => {
    const priceEffect = Math.round(900 * Math.sin(index / 3)) + 40 * index;
    const cardBalance = 300 + 25 * (index % 4);
    const amounts = [
      2000 + cardBalance,
      3000 + 100 * index,
      5000 + 200 * index + priceEffect,
      12000 + 150 * index + 2 * priceEffect,
      240000,
      -cardBalance,
      -9000 + 100 * index,
      -210000 + 250 * index,
    ];
    return [formatShortMonth(addMonths('2022-01', index)), ...amounts, sum(amounts)].join(',');
  });
  return [
    'Month,Checking,Savings,Index fund,Pension,House,Credit card,Student loan,Mortgage,Net worth',
    ...rows,
  ];
}

export async function chooseCsvFile(page: Page, lines: string[], encoding: BufferEncoding = 'utf8') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButtons(page, 'Choose a CSV file'),
  ]);
  await chooser.setFiles({
    name: 'Money.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n'), encoding),
  });
}
