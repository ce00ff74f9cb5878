import { createGoal, createLedger } from '@/dev/ledgers/createLedger';

/** Invented ledgers with their expected results. `monthStats` lists each field's value by entry. */
export const LEDGER_EXAMPLES = [
  {
    name: 'constant saving has a zero-width range',
    ledger: createLedger(
      {
        '2025-01': { total: 1000_00 },
        '2025-02': { total: 1300_00 },
        '2025-03': { total: 1600_00 },
        '2025-04': { total: 1900_00 },
      },
      { goals: [createGoal('bike', { target: 1200_00, startMonth: '2025-03' })] },
    ),
    monthStats: {
      netWorth: [1000_00, 1300_00, 1600_00, 1900_00],
      change: [null, 300_00, 300_00, 300_00],
      adjustedSaving: [null, 300_00, 300_00, 300_00],
      cumulativeSaving: [0, 300_00, 600_00, 900_00],
    },
    savingsRate: { rate: 30000, lowerBound: 30000, upperBound: 30000, entryCount: 4 },
    goalProgress: { savedAmount: 600_00, estimatedMonth: '2025-06' },
  },
  {
    name: 'three entries give no rate',
    ledger: createLedger(
      { '2025-01': { total: 1000_00 }, '2025-02': { total: 1300_00 }, '2025-03': { total: 1600_00 } },
      { goals: [createGoal('bike', { target: 1200_00, startMonth: '2025-02' })] },
    ),
    monthStats: {
      netWorth: [1000_00, 1300_00, 1600_00],
      change: [null, 300_00, 300_00],
      adjustedSaving: [null, 300_00, 300_00],
      cumulativeSaving: [0, 300_00, 600_00],
    },
    savingsRate: null,
    goalProgress: { savedAmount: 600_00, estimatedMonth: null },
  },
  {
    name: 'varying saving',
    ledger: createLedger({
      '2025-01': { total: 1000_00 },
      '2025-02': { total: 1450_00 },
      '2025-03': { total: 1600_00 },
      '2025-04': { total: 2100_00 },
      '2025-05': { total: 2150_00 },
      '2025-06': { total: 2600_00 },
    }),
    monthStats: {
      netWorth: [1000_00, 1450_00, 1600_00, 2100_00, 2150_00, 2600_00],
      change: [null, 450_00, 150_00, 500_00, 50_00, 450_00],
      adjustedSaving: [null, 450_00, 150_00, 500_00, 50_00, 450_00],
      cumulativeSaving: [0, 450_00, 600_00, 1100_00, 1150_00, 1600_00],
    },
    savingsRate: { rate: 30285.714, lowerBound: 10196.522, upperBound: 50374.906, entryCount: 6 },
  },
  {
    name: 'a gap does not change a constant rate',
    ledger: createLedger({
      '2025-01': { total: 1000_00 },
      '2025-02': { total: 1300_00 },
      '2025-03': { total: 1600_00 },
      '2025-07': { total: 2800_00 },
    }),
    monthStats: {
      netWorth: [1000_00, 1300_00, 1600_00, 2800_00],
      change: [null, 300_00, 300_00, 1200_00],
      adjustedSaving: [null, 300_00, 300_00, 1200_00],
      cumulativeSaving: [0, 300_00, 600_00, 1800_00],
    },
    savingsRate: { rate: 30000, lowerBound: 30000, upperBound: 30000, entryCount: 4 },
  },
  {
    name: 'varying saving with gaps',
    ledger: createLedger({
      '2025-01': { total: 1000_00 },
      '2025-02': { total: 1450_00 },
      '2025-05': { total: 2150_00 },
      '2025-06': { total: 2600_00 },
      '2025-08': { total: 2900_00 },
    }),
    monthStats: {
      netWorth: [1000_00, 1450_00, 2150_00, 2600_00, 2900_00],
      change: [null, 450_00, 700_00, 450_00, 300_00],
      adjustedSaving: [null, 450_00, 700_00, 450_00, 300_00],
      cumulativeSaving: [0, 450_00, 1150_00, 1600_00, 1900_00],
    },
    savingsRate: { rate: 27138.554, lowerBound: 10691.89, upperBound: 43585.219, entryCount: 5 },
  },
  {
    name: 'a goal that starts inside a gap gets its share of the gap',
    ledger: createLedger(
      {
        '2025-01': { total: 1000_00 },
        '2025-02': { total: 1300_00 },
        '2025-03': { total: 1600_00 },
        '2025-07': { total: 2800_00 },
      },
      { goals: [createGoal('trip', { target: 1500_00, startMonth: '2025-06' })] },
    ),
    monthStats: {
      netWorth: [1000_00, 1300_00, 1600_00, 2800_00],
      change: [null, 300_00, 300_00, 1200_00],
      adjustedSaving: [null, 300_00, 300_00, 1200_00],
      cumulativeSaving: [0, 300_00, 600_00, 1800_00],
    },
    savingsRate: { rate: 30000, lowerBound: 30000, upperBound: 30000, entryCount: 4 },
    goalProgress: { savedAmount: 600_00, estimatedMonth: '2025-10' },
  },
  {
    name: 'a negative rate is not estimable',
    ledger: createLedger(
      {
        '2025-01': { total: -8000_00 },
        '2025-02': { total: -8100_00 },
        '2025-03': { total: -8300_00 },
        '2025-04': { total: -8350_00 },
      },
      { goals: [createGoal('trip', { target: 500_00, startMonth: '2025-02' })] },
    ),
    monthStats: {
      netWorth: [-8000_00, -8100_00, -8300_00, -8350_00],
      change: [null, -100_00, -200_00, -50_00],
      adjustedSaving: [null, -100_00, -200_00, -50_00],
      cumulativeSaving: [0, -100_00, -300_00, -350_00],
    },
    savingsRate: { rate: -12500, lowerBound: -25504.048, upperBound: 504.048, entryCount: 4 },
    goalProgress: { savedAmount: -350_00, estimatedMonth: null },
  },
  {
    name: 'a redemption in a gap applies to the next entry',
    ledger: createLedger(
      {
        '2025-01': { total: 1000_00 },
        '2025-02': { total: 1500_00 },
        '2025-03': { total: 2000_00 },
        '2025-05': { total: 2000_00 },
      },
      {
        goals: [
          createGoal('laptop', {
            target: 1000_00,
            startMonth: '2025-02',
            state: 'redeemed',
            reachedMonth: '2025-03',
            redeemedAmount: 1000_00,
            redeemedMonth: '2025-04',
          }),
        ],
      },
    ),
    monthStats: {
      netWorth: [1000_00, 1500_00, 2000_00, 2000_00],
      change: [null, 500_00, 500_00, 0],
      redeemedSpend: [0, 0, 0, 1000_00],
      adjustedSaving: [null, 500_00, 500_00, 1000_00],
      cumulativeSaving: [0, 500_00, 1000_00, 2000_00],
    },
    savingsRate: { rate: 50000, lowerBound: 50000, upperBound: 50000, entryCount: 4 },
  },
  {
    name: 'a missing balance is carried',
    ledger: createLedger(
      { '2025-01': { checking: 2000_00, loan: 500_00 }, '2025-02': { checking: -200_00 } },
      { accounts: { loan: { kind: 'debt' } } },
    ),
    monthStats: {
      netWorth: [1500_00, -700_00],
      change: [null, -2200_00],
      adjustedSaving: [null, -2200_00],
      cumulativeSaving: [0, -2200_00],
      carriedAccountIds: [[], ['loan']],
    },
    savingsRate: null,
  },
  {
    name: 'market effect is not saving',
    ledger: createLedger(
      {
        '2025-01': { fund: 1000_00 },
        '2025-02': { fund: { amount: 1250_00, paidIn: 200_00 } },
        '2025-03': { fund: { amount: 900_00, paidIn: -300_00 } },
        '2025-04': { fund: 950_00 },
      },
      { accounts: { fund: { kind: 'investment' } } },
    ),
    monthStats: {
      netWorth: [1000_00, 1250_00, 900_00, 950_00],
      change: [null, 250_00, -350_00, 50_00],
      marketEffect: [0, 50_00, -50_00, 50_00],
      adjustedSaving: [null, 200_00, -300_00, 0],
      cumulativeSaving: [0, 200_00, -100_00, -100_00],
    },
    savingsRate: { rate: -6000, lowerBound: -48848.571, upperBound: 36848.571, entryCount: 4 },
  },
  {
    name: 'converting a total keeps the rate',
    ledger: createLedger(
      {
        '2025-01': { total: 6000_00 },
        '2025-02': { total: 6300_00 },
        '2025-03': { checking: 2600_00, fund: 4000_00 },
        '2025-04': { checking: 2800_00, fund: { amount: 4150_00, paidIn: 100_00 } },
      },
      {
        accounts: {
          total: { archivedFromMonth: '2025-03' },
          checking: { includeFromMonth: '2025-03', isPreexisting: false },
          fund: { kind: 'investment', includeFromMonth: '2025-03', isPreexisting: false },
        },
      },
    ),
    monthStats: {
      netWorth: [6000_00, 6300_00, 6600_00, 6950_00],
      change: [null, 300_00, 300_00, 350_00],
      marketEffect: [0, 0, 0, 50_00],
      adjustedSaving: [null, 300_00, 300_00, 300_00],
      cumulativeSaving: [0, 300_00, 600_00, 900_00],
    },
    savingsRate: { rate: 30000, lowerBound: 30000, upperBound: 30000, entryCount: 4 },
  },
  {
    name: 'a preexisting account is not saving',
    ledger: createLedger(
      {
        '2025-01': { checking: 1000_00 },
        '2025-02': { checking: 1300_00 },
        '2025-03': { checking: 1600_00, pension: 40000_00 },
        '2025-04': { checking: 1900_00, pension: 40400_00 },
      },
      { accounts: { pension: { kind: 'investment', includeFromMonth: '2025-03' } } },
    ),
    monthStats: {
      netWorth: [1000_00, 1300_00, 41600_00, 42300_00],
      change: [null, 300_00, 40300_00, 700_00],
      marketEffect: [0, 0, 0, 400_00],
      openingBalance: [0, 0, 40000_00, 0],
      adjustedSaving: [null, 300_00, 300_00, 300_00],
      cumulativeSaving: [0, 300_00, 600_00, 900_00],
    },
    savingsRate: { rate: 30000, lowerBound: 30000, upperBound: 30000, entryCount: 4 },
  },
  {
    name: 'closing an investment moves money without a market effect',
    ledger: createLedger(
      {
        '2025-01': { checking: 1000_00, fund: 5000_00 },
        '2025-02': { checking: 1300_00, fund: 5000_00 },
        '2025-03': { checking: 6600_00 },
        '2025-04': { checking: 6900_00 },
      },
      { accounts: { fund: { kind: 'investment', archivedFromMonth: '2025-03' } } },
    ),
    monthStats: {
      netWorth: [6000_00, 6300_00, 6600_00, 6900_00],
      change: [null, 300_00, 300_00, 300_00],
      adjustedSaving: [null, 300_00, 300_00, 300_00],
      cumulativeSaving: [0, 300_00, 600_00, 900_00],
    },
    savingsRate: { rate: 30000, lowerBound: 30000, upperBound: 30000, entryCount: 4 },
  },
  {
    name: "buying a house with a goal's money keeps the rate",
    ledger: createLedger(
      {
        '2025-01': { savings: 61000_00 },
        '2025-02': { savings: 61300_00 },
        '2025-03': { savings: 1600_00, house: 300000_00, mortgage: 240000_00 },
        '2025-04': { savings: 1500_00, house: 302000_00, mortgage: 239600_00 },
      },
      {
        accounts: {
          house: { kind: 'property', includeFromMonth: '2025-03', isPreexisting: false },
          mortgage: { kind: 'debt', includeFromMonth: '2025-03', isPreexisting: false },
        },
        goals: [
          createGoal('deposit', {
            target: 300_00,
            startMonth: '2025-01',
            state: 'redeemed',
            reachedMonth: '2025-02',
            redeemedAmount: 300_00,
            redeemedMonth: '2025-03',
            isRedeemedAsTransfer: true,
          }),
        ],
      },
    ),
    monthStats: {
      netWorth: [61000_00, 61300_00, 61600_00, 63900_00],
      change: [null, 300_00, 300_00, 2300_00],
      marketEffect: [0, 0, 0, 2000_00],
      adjustedSaving: [null, 300_00, 300_00, 300_00],
      cumulativeSaving: [0, 300_00, 600_00, 900_00],
    },
    savingsRate: { rate: 30000, lowerBound: 30000, upperBound: 30000, entryCount: 4 },
  },
];
