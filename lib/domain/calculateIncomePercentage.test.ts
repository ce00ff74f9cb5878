import { calculateIncomePercentage } from './calculateIncomePercentage';

const SAVINGS_RATE = { rate: 300_00, lowerBound: 150_00, upperBound: 450_00, entryCount: 4 };

function createStats(incomes) {
  return incomes.map((netIncome) => ({ netIncome }));
}

test('divides the rate and its bounds by the mean of the entered incomes', () => {
  const monthStats = createStats([2000_00, null, 3000_00, 4000_00]);

  expect(calculateIncomePercentage(monthStats, SAVINGS_RATE)).toEqual({
    percentage: 10,
    lowerBound: 5,
    upperBound: 15,
  });
});

test('needs three incomes', () => {
  expect(calculateIncomePercentage(createStats([3000_00, null, null, 3000_00]), SAVINGS_RATE)).toBeNull();
});

test('needs a positive mean income', () => {
  expect(calculateIncomePercentage(createStats([0, 0, 0, 0]), SAVINGS_RATE)).toBeNull();
});

test('needs a savings rate', () => {
  expect(calculateIncomePercentage(createStats([3000_00, 3000_00, 3000_00]), null)).toBeNull();
});
