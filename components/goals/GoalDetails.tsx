import type { ReactElement } from 'react';

import { DetailRow } from '@/components/ui/DetailRow';
import { Footnote } from '@/components/ui/Footnote';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useAppSelector } from '@/hooks/useStore';
import type { GoalSummary } from '@/lib/domain/summarizeGoal';
import { formatMonth } from '@/lib/format/formatMonth';
import { selectSavingsRate } from '@/lib/store/selectors';

export function GoalDetails({ summary }: { summary: GoalSummary }): ReactElement {
  const savingsRate = useAppSelector(selectSavingsRate);
  const { goal, savedAmount, status } = summary;
  const isActive = goal.state === 'active';
  const isRedeemed = status.kind === 'redeemed';
  const footnote = getFootnote(summary);
  return (
    <>
      <SectionHeading title="Details" />
      <RowGroup>
        <DetailRow label="Counting from" value={formatMonth(goal.startMonth)} />
        {isActive && (
          <DetailRow label="Still to save" value={{ amount: goal.target - savedAmount, isExact: true }} />
        )}
        {isActive && savingsRate && (
          <DetailRow label="Your savings rate" value={[{ amount: savingsRate.rate }, ' a month']} />
        )}
        {goal.reachedMonth !== null && (
          <DetailRow label="Reached in" value={formatMonth(goal.reachedMonth)} />
        )}
        {isRedeemed && <DetailRow label="Redeemed in" value={formatMonth(status.month)} />}
        {isRedeemed && <DetailRow label="Amount redeemed" value={{ amount: status.amount, isExact: true }} />}
      </RowGroup>
      {footnote !== null && <Footnote phrase={footnote} />}
    </>
  );
}

function getFootnote({ goal, status }: GoalSummary): string | null {
  if (status.kind === 'estimated') {
    const rangeNote = status.latestMonth
      ? 'Earliest and latest come from the likely range of your savings rate.'
      : 'The latest month is open, because the likely range of your savings rate includes saving little or nothing.';
    return `The estimate extends your past saving. It assumes no interest and no returns. ${rangeNote}`;
  }
  if (status.kind !== 'redeemed') return null;
  return goal.isRedeemedAsTransfer
    ? 'This money went into something that you track here, so your savings rate needs no adjustment.'
    : 'This money still counts as saved, so spending it does not lower your savings rate.';
}
