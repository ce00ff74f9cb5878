import * as z from 'zod';

import type { SecureStoreAdapter } from '@/lib/adapters';
import { parseJson } from '@/lib/parseJson';

import { SECURE_KEYS } from './secureKeys';

export const MAX_FAILURE_COUNT = 5;

const DELAY_MS = 30_000;

const attemptsSchema = z.object({
  /** Wrong PINs since the last unlock or delay. */
  failureCount: z.int().nonnegative(),
  /** Milliseconds since the epoch. */
  delayEndTime: z.number(),
});

export type PinAttempts = z.infer<typeof attemptsSchema>;

export const NO_ATTEMPTS: PinAttempts = { failureCount: 0, delayEndTime: 0 };

/** Returns `attempts` after one more wrong PIN. Every fifth one starts a delay. */
export function addFailure(attempts: PinAttempts, now: Date): PinAttempts {
  const failureCount = attempts.failureCount + 1;
  return failureCount < MAX_FAILURE_COUNT
    ? { failureCount, delayEndTime: 0 }
    : { failureCount: 0, delayEndTime: now.getTime() + DELAY_MS };
}

/** Ends the delay at most 30 seconds after `now`, because setting the clock back would otherwise extend it. */
export function capDelay(attempts: PinAttempts, now: Date): PinAttempts {
  return { ...attempts, delayEndTime: Math.min(attempts.delayEndTime, now.getTime() + DELAY_MS) };
}

export function getRemainingSeconds({ delayEndTime }: PinAttempts, now: Date): number {
  return Math.max(0, Math.ceil((delayEndTime - now.getTime()) / 1000));
}

/** A counter that cannot be read counts as empty, so that it never blocks the correct PIN. */
export async function readAttempts(secureStore: SecureStoreAdapter): Promise<PinAttempts> {
  const storedText = await secureStore.getItem(SECURE_KEYS.attempts).catch(() => null);
  return attemptsSchema.catch(NO_ATTEMPTS).parse(parseJson(storedText ?? ''));
}

/** Ignores a failed write, so that it never blocks the correct PIN. The caller also counts in memory. */
export function writeAttempts(secureStore: SecureStoreAdapter, attempts: PinAttempts): Promise<void> {
  return secureStore.setItem(SECURE_KEYS.attempts, JSON.stringify(attempts)).catch(() => undefined);
}
