import type { Cents } from './schema';

export const CENTS_PER_UNIT = 100;

/** Returns the opposite amount, and 0 instead of -0. */
export function negateAmount(amount: Cents): Cents {
  return 0 - amount;
}

/** Rounds half away from zero to a whole currency unit. The result is still in cents. */
export function roundToWholeUnits(amount: number): Cents {
  const magnitude = Math.round(Math.abs(amount) / CENTS_PER_UNIT) * CENTS_PER_UNIT;
  return amount < 0 ? negateAmount(magnitude) : magnitude;
}
