import fc from 'fast-check';

import { createSeriesPaths } from './chartPaths';
import { calculateTicks, createChartScale } from './chartScale';

const SIZE = { width: 114, height: 114 };
const valuesArbitrary = fc.array(fc.integer({ min: -1e14, max: 1e14 }), { minLength: 1 });

test('the ticks enclose all values', () => {
  fc.assert(
    fc.property(valuesArbitrary, (values) => {
      const ticks = calculateTicks(values);

      expect(values.filter((value) => value < ticks[0] || value > ticks.at(-1))).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});

test('the ticks are whole currency units', () => {
  fc.assert(
    fc.property(valuesArbitrary, (values) => {
      expect(calculateTicks(values).filter((tick) => tick % 100 !== 0)).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});

test('the ticks include zero when the values cross it', () => {
  expect(calculateTicks([-1234_00, 8765_00])).toContain(0);
});

test('a flat line lies between two ticks', () => {
  expect(calculateTicks([5000_00, 5000_00])).toEqual([4500_00, 5000_00, 5500_00]);
});

test('positions months in proportion to elapsed time', () => {
  const { getX } = createChartScale('2026-01', '2026-11', [0, 100], SIZE);

  expect(['2026-01', '2026-02', '2026-11'].map(getX)).toEqual([7, 17, 107]);
});

test('a gap is drawn as a separate path', () => {
  const scale = createChartScale('2026-01', '2026-11', [0, 100], SIZE);
  const points = ['2026-01', '2026-02', '2026-11'].map((month) => ({ month, value: 100 }));

  expect(createSeriesPaths(points, scale, 107)).toMatchObject({
    solidPath: 'M7,7L17,7',
    gapPath: 'M17,7L107,7',
  });
});
