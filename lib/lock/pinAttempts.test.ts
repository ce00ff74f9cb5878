import { createMemoryStore } from '@/dev/fakes/createMemoryStore';

import { addFailure, capDelay, getRemainingSeconds, NO_ATTEMPTS, readAttempts } from './pinAttempts';
import { SECURE_KEYS } from './secureKeys';

const NOW = new Date(2027, 0, 8, 10);

function createAttempts(failureCount: number) {
  let attempts = NO_ATTEMPTS;
  for (let index = 0; index < failureCount; index += 1) attempts = addFailure(attempts, NOW);
  return attempts;
}

test.each([
  [4, 0],
  [5, 30],
  [6, 0],
  [10, 30],
])('failure %i is followed by a delay of %i seconds', (failureCount, expectedSeconds) => {
  expect(getRemainingSeconds(createAttempts(failureCount), NOW)).toBe(expectedSeconds);
});

test('caps the delay at 30 seconds after the clock is set back', () => {
  const earlierDate = new Date(2026, 0, 8, 10);

  const attempts = capDelay(createAttempts(5), earlierDate);

  expect(getRemainingSeconds(attempts, earlierDate)).toBe(30);
});

test('reads a malformed counter as empty', async () => {
  const secureStore = createMemoryStore({ [SECURE_KEYS.attempts]: '{"failureCount":' });

  expect(await readAttempts(secureStore)).toEqual(NO_ATTEMPTS);
});
