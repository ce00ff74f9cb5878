import { MAX_ESTIMATE_YEAR_COUNT } from '@/lib/domain/calculateGoalProgress';
import { MIN_RATE_ENTRY_COUNT } from '@/lib/domain/fitSavingsRate';
import type { Month } from '@/lib/domain/schema';
import type { GoalSummary, NotEstimableReason } from '@/lib/domain/summarizeGoal';
import type { RedemptionSummary } from '@/lib/domain/summarizeRedemptions';
import { describeChange } from '@/lib/format/describeChange';
import { formatCount } from '@/lib/format/formatCount';
import { formatMonth, formatMonthName, formatRecentMonth } from '@/lib/format/formatMonth';
import { emphasizeText, type Phrase } from '@/lib/format/phrase';

/** Each clause completes "Not estimable, because". */
export const REASON_CLAUSES: Record<NotEstimableReason, string> = {
  noRate: `a savings rate needs ${MIN_RATE_ENTRY_COUNT} recorded months`,
  rateNotPositive: 'your past savings rate is not above zero',
  tooDistant: `it is more than ${MAX_ESTIMATE_YEAR_COUNT} years away at your past savings rate`,
};

/** Returns the sentence that opens the Goals tab. */
export function describeNextGoal(nextSummary: GoalSummary | undefined, currentMonth: Month): Phrase {
  const status = nextSummary?.status;
  switch (status?.kind) {
    case 'estimated':
      return [
        'At your past savings rate, you reach your next goal around ',
        emphasizeText(formatMonth(status.month)),
        '.',
      ];
    case 'outdated':
      return `Record your ${formatMonthName(currentMonth)} balances to see where your next goal stands.`;
    case 'notEstimable':
      return `Your next goal is not estimable, because ${REASON_CLAUSES[status.reason]}.`;
    default:
      return 'You have reached every goal that you set.';
  }
}

/** Returns the sentence that opens a goal's screen. */
export function describeGoal({ goal, savedAmount, status }: GoalSummary, currentMonth: Month): Phrase {
  if (status.kind === 'redeemed') return ['You spent ', { amount: status.amount }, ' on this goal.'];
  if (status.kind === 'reached') {
    return ['You reached this goal in ', emphasizeText(formatRecentMonth(status.month, currentMonth)), '.'];
  }

  const startMonthName = formatRecentMonth(goal.startMonth, currentMonth);
  if (goal.startMonth >= currentMonth && savedAmount === 0) {
    const opening = `This goal starts in ${startMonthName}`;
    if (status.kind !== 'estimated') return [opening, '.'];
    return [opening, ', and you reach it around ', emphasizeText(formatMonth(status.month)), '.'];
  }

  const opening = [
    savedAmount < 0
      ? ['Your savings are ', describeChange(savedAmount)]
      : ['You have saved ', { amount: savedAmount }],
    ` since ${startMonthName}`,
  ];
  if (status.kind !== 'estimated') return [opening, '.'];
  return [
    opening,
    ', with about ',
    emphasizeText(formatCount(status.remainingMonthCount, 'month')),
    ' to go.',
  ];
}

export function describeRedemptions({ savedTotal, redeemedTotal }: RedemptionSummary): Phrase {
  if (savedTotal <= 0) return ['So far, ', { amount: redeemedTotal }, ' went into goals.'];
  const ending = redeemedTotal <= savedTotal ? ' of it went into goals.' : ' went into goals.';
  return ['You put aside ', { amount: savedTotal }, ', and ', { amount: redeemedTotal }, ending];
}
