import { MIN_MONTH } from '@/constants/limits';
import { addMonths } from '@/lib/domain/month';
import type { Ledger, Month } from '@/lib/domain/schema';

import { createLedger } from './createLedger';

/** Long gaps, a converted total, cents, an opening balance, a carried balance and an empty `paidIn`. */
export function createSparseLedger(currentMonth: Month): Ledger {
  const getMonth = (age: number): Month => addMonths(currentMonth, -age);
  return createLedger(
    {
      [MIN_MONTH]: { total: 150_00 },
      [getMonth(9)]: { total: 8200_00 },
      [getMonth(4)]: { checking: 9650_45 },
      [getMonth(3)]: { checking: 9910_80, pension: 24300_55 },
      [getMonth(2)]: { checking: 10240_15, pension: 24512_95 },
      [getMonth(1)]: { checking: 10495_60 },
    },
    {
      accounts: {
        total: { archivedFromMonth: getMonth(4) },
        checking: { includeFromMonth: getMonth(4), isPreexisting: false },
        pension: { kind: 'investment', includeFromMonth: getMonth(3) },
      },
    },
  );
}
