import { range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';

import { createLedger } from '@/dev/ledgers/createLedger';

import { calculateMonthStats } from './calculateMonthStats';
import { fitSavingsRate } from './fitSavingsRate';
import { addMonths } from './month';

const TRUE_MEAN = 300_00;
const HISTORY_COUNT = 2000;

function simulateSavingsRate(enteredOffsets, drawSaving) {
  const table = {};
  let total = 0;
  for (const offset of range(enteredOffsets.at(-1) + 1)) {
    total += Math.round(drawSaving());
    if (enteredOffsets.includes(offset)) table[addMonths('2020-01', offset)] = { total };
  }
  return fitSavingsRate(calculateMonthStats(createLedger(table)));
}

test.each([
  ['4 months', range(4)],
  ['12 months', range(12)],
  ['60 months', range(60)],
  ['8 months with gaps', [0, 1, 5, 6, 7, 12, 20, 21]],
])('the range contains the true mean in 88 to 92 percent of histories of %s', (_name, enteredOffsets) => {
  const drawSaving = randomNormal.source(randomLcg(7))(TRUE_MEAN, 400_00);

  const rates = range(HISTORY_COUNT).map(() => simulateSavingsRate(enteredOffsets, drawSaving));

  const coverage =
    rates.filter((rate) => rate.lowerBound <= TRUE_MEAN && TRUE_MEAN <= rate.upperBound).length /
    HISTORY_COUNT;
  expect(coverage).toBeGreaterThanOrEqual(0.88);
  expect(coverage).toBeLessThanOrEqual(0.92);
});
