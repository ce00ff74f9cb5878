import { getSuggestedMonth } from './getSuggestedMonth';
import { LAST_DAY_OF_MONTH } from './schema';

const TODAY = { month: '2027-01', day: 8 };

test.each([25, LAST_DAY_OF_MONTH])(
  'offers a missing previous month before reference day %d',
  (referenceDay) => {
    expect(getSuggestedMonth('2026-11', TODAY, referenceDay)).toBe('2026-12');
  },
);

test('offers the current month from its reference day on', () => {
  expect(getSuggestedMonth('2026-11', TODAY, 8)).toBe('2027-01');
});

test.each(['2026-12', '2027-01'])('offers the current month when %s is entered', (latestEntryMonth) => {
  expect(getSuggestedMonth(latestEntryMonth, TODAY, 25)).toBe('2027-01');
});
