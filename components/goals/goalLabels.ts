import type { Month } from '@/lib/domain/schema';
import type { GoalStatus, GoalSummary } from '@/lib/domain/summarizeGoal';
import { formatMonth } from '@/lib/format/formatMonth';
import { formatPercentage } from '@/lib/format/formatPercentage';
import { joinPhrases, type Phrase } from '@/lib/format/phrase';

export function formatGoalStatus(status: GoalStatus, formatStatusMonth: (month: Month) => string): string {
  switch (status.kind) {
    case 'estimated':
      return `Around ${formatStatusMonth(status.month)}`;
    case 'outdated':
      return 'Needs new balances';
    case 'notEstimable':
      return 'Not estimable';
    case 'reached':
      return `Reached in ${formatStatusMonth(status.month)}`;
    case 'redeemed':
      return `Redeemed in ${formatStatusMonth(status.month)}`;
  }
}

export function describeSavedAmount({ savedAmount }: GoalSummary): Phrase {
  return { amount: savedAmount, isExact: true };
}

export function describeTarget({ goal }: GoalSummary): Phrase {
  return ['of ', { amount: goal.target, isExact: true }];
}

/** Returns the sentence that screen readers speak for a goal's tile or row. */
export function describeGoalItem(summary: GoalSummary): Phrase {
  return joinPhrases(
    [
      summary.goal.name,
      [describeSavedAmount(summary), ' ', describeTarget(summary), ' saved'],
      formatPercentage(summary.percentage),
      formatGoalStatus(summary.status, formatMonth),
    ],
    ', ',
  );
}
