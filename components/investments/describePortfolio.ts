import { roundToWholeUnits } from '@/lib/domain/cents';
import type { Cents, Month } from '@/lib/domain/schema';
import { formatRecentMonth } from '@/lib/format/formatMonth';
import type { Phrase } from '@/lib/format/phrase';
import type { Portfolio } from '@/lib/store/accountSelectors';

export const PORTFOLIO_TITLES = { investment: 'Investments', property: 'Property' } as const;

/** Returns the sentence above a portfolio's card. */
export function describePortfolio({ kind, firstStat, latestStat }: Portfolio, currentMonth: Month): Phrase {
  if (firstStat === latestStat) {
    const subject = kind === 'investment' ? 'Your investments are' : 'Your property is';
    return [`${subject} worth `, { amount: latestStat.value }, ', with no earlier month to compare.'];
  }
  const { paidIn, marketEffect } = latestStat;
  return [
    `Since ${formatRecentMonth(firstStat.month, currentMonth)} you `,
    paidIn < 0
      ? ['took out ', { amount: -paidIn }, ' more than you paid in']
      : ['paid in ', { amount: paidIn }],
    ', and price changes ',
    describeMarketEffect(marketEffect),
    '.',
  ];
}

function describeMarketEffect(marketEffect: Cents): Phrase {
  if (roundToWholeUnits(marketEffect) === 0) return 'made no difference';
  return [marketEffect > 0 ? 'added ' : 'took away ', { amount: Math.abs(marketEffect) }];
}

/** Returns `Paid in $200` or `Withdrawn $200`. */
export function describePaidIn(paidIn: Cents): Phrase {
  return [paidIn < 0 ? 'Withdrawn ' : 'Paid in ', { amount: Math.abs(paidIn), isExact: true }];
}
