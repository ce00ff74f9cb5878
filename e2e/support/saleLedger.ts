import { createLedger } from '@/dev/ledgers/createLedger';

/** A house that is sold in the latest entry, December 2026. */
export const SALE_LEDGER = createLedger(
  {
    '2026-11': { checking: 1900_00, property: 300_000_00 },
    '2026-12': { checking: 322_200_00, property: { amount: 0, paidIn: -320_000_00 } },
  },
  { accounts: { property: { name: 'House', archivedFromMonth: '2027-01' } } },
);
