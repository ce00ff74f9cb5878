import { sum } from 'd3-array';
import fc from 'fast-check';

import { roundToWholeUnits } from './cents';
import { roundChangeBreakdown } from './changeBreakdown';

const amountArbitrary = fc.oneof(
  fc.integer({ min: -9999_99, max: 9999_99 }),
  fc.constantFrom(0, 50, -50, 300_00),
);
const breakdownArbitrary = fc
  .record({
    saving: amountArbitrary,
    marketEffect: amountArbitrary,
    goalEffect: amountArbitrary,
    openingBalance: amountArbitrary,
  })
  .map((parts) => ({ ...parts, change: sum(Object.values(parts)) }));

test('rounded parts sum to the rounded change', () => {
  fc.assert(
    fc.property(breakdownArbitrary, (breakdown) => {
      const { change, ...parts } = roundChangeBreakdown(breakdown);

      expect(change).toBe(roundToWholeUnits(breakdown.change));
      expect(sum(Object.values(parts))).toBe(change);
    }),
  );
});

test('each part rounds to a whole unit less than one unit away', () => {
  fc.assert(
    fc.property(breakdownArbitrary, (breakdown) => {
      for (const [name, roundedAmount] of Object.entries(roundChangeBreakdown(breakdown))) {
        expect(Math.abs(roundedAmount) % 100).toBe(0);
        expect(Math.abs(roundedAmount - breakdown[name])).toBeLessThan(100);
      }
    }),
  );
});
