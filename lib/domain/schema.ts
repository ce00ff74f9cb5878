import * as z from 'zod';

import {
  MAX_ACCOUNT_COUNT,
  MAX_AMOUNT_CENTS,
  MAX_GOAL_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MIN_MONTH,
} from '@/constants/limits';

const idSchema = z.string().min(1);
const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
const timestampSchema = z.iso.datetime();
const centsSchema = z.int().min(-MAX_AMOUNT_CENTS).max(MAX_AMOUNT_CENTS);

export const monthSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
  .refine((month) => month >= MIN_MONTH, `Expected a month from ${MIN_MONTH}`);

export const accountKindSchema = z.enum([
  'checking',
  'savings',
  'investment',
  'property',
  'credit_card',
  'debt',
  'total',
]);

const accountSchema = z.object({
  id: idSchema,
  name: nameSchema,
  kind: accountKindSchema,
  sortOrder: z.int(),
  createdAt: timestampSchema,
  /** Null includes the account in every month, so that backfilling works. */
  includeFromMonth: monthSchema.nullable(),
  /** The first month in which the account no longer counts; null while it is active. */
  archivedFromMonth: monthSchema.nullable(),
  /** True if the account was held before it was tracked, so that its first balance is not saving. */
  isPreexisting: z.boolean(),
});

const balanceSchema = z.object({
  /** For a liability, the amount owed. */
  amount: centsSchema,
  /** Deposits minus withdrawals since the account's previous balance. */
  paidIn: centsSchema.nullable(),
});

const monthEntrySchema = z.object({
  id: idSchema,
  month: monthSchema,
  netIncome: centsSchema.nullable(),
  note: z.string().max(MAX_NOTE_LENGTH),
  enteredAt: timestampSchema,
  /** Keyed by account id. The schema is compiled because each launch validates every balance. */
  balances: z.compile(z.record(z.string(), balanceSchema)),
});

const goalSchema = z.object({
  id: idSchema,
  name: nameSchema,
  target: centsSchema.positive(),
  startMonth: monthSchema,
  state: z.enum(['active', 'reached', 'redeemed']),
  reachedMonth: monthSchema.nullable(),
  redeemedAmount: centsSchema.positive().nullable(),
  redeemedMonth: monthSchema.nullable(),
  /** True if the money went into a tracked account, so that net worth did not fall. */
  isRedeemedAsTransfer: z.boolean(),
});

/** Validates each record. `findLedgerViolation` checks the rules between records. */
export const ledgerSchema = z.object({
  accounts: z.array(accountSchema).max(MAX_ACCOUNT_COUNT),
  /** Sorted by month, oldest first. */
  entries: z.array(monthEntrySchema),
  goals: z.array(goalSchema).max(MAX_GOAL_COUNT),
});

export const LAST_DAY_OF_MONTH = 0;
export const MAX_REFERENCE_DAY = 28;

export const settingsSchema = z.object({
  currency: z.string().regex(/^[A-Z]{3}$/),
  referenceDay: z.int().min(LAST_DAY_OF_MONTH).max(MAX_REFERENCE_DAY),
  reminderOn: z.boolean(),
  lockMode: z.enum(['off', 'pin', 'biometric']),
  appearance: z.enum(['system', 'light', 'dark']),
  areAmountsHidden: z.boolean(),
  /** Null until onboarding is complete. */
  createdAt: timestampSchema.nullable(),
});

/** A calendar month as `YYYY-MM`. String order equals chronological order. */
export type Month = z.infer<typeof monthSchema>;
/** Integer hundredths of the currency unit. */
export type Cents = z.infer<typeof centsSchema>;
export type AccountKind = z.infer<typeof accountKindSchema>;
export type Account = z.infer<typeof accountSchema>;
export type Balance = z.infer<typeof balanceSchema>;
export type MonthEntry = z.infer<typeof monthEntrySchema>;
export type Goal = z.infer<typeof goalSchema>;
export type Ledger = z.infer<typeof ledgerSchema>;
export type Settings = z.infer<typeof settingsSchema>;
