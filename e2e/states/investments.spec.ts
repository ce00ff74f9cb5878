import { createLedger } from '@/dev/ledgers/createLedger';

import { defineState } from '../support/defineState';

const soldAtLossLedger = createLedger(
  {
    '2026-09': { checking: 500_00, investment: 4000_00 },
    '2026-10': { checking: 500_00, investment: 3720_45 },
    '2026-11': { checking: 4100_00, investment: { amount: 0, paidIn: -3600_00 } },
  },
  { accounts: { investment: { archivedFromMonth: '2026-12' } } },
);

for (const scenario of ['demo', 'empty', 'extreme', 'large']) {
  defineState(`investments-${scenario}`, `/investments?scenario=${scenario}`);
}
defineState('investments-property', '/investments?scenario=extreme', (page) =>
  page.getByText(/^This is a look back/).scrollIntoViewIfNeeded(),
);
defineState('investments-sold', '/investments', undefined, soldAtLossLedger);
defineState(
  'investments-one-balance',
  '/investments',
  undefined,
  createLedger({ '2026-12': { investment: 1000_00 } }),
);
