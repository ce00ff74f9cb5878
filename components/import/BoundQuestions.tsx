import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/layout';
import type { ImportPlan, SeriesChoice } from '@/lib/csv/merge/importPlan';
import { findPartialChoices } from '@/lib/csv/merge/ledgerOverlap';
import { getMonthRange } from '@/lib/csv/series/series';
import type { Ledger } from '@/lib/domain/schema';
import { formatMonth } from '@/lib/format/formatMonth';

type Answer = { value: boolean; text: string; effect: string };

const START_ANSWERS: Answer[] = [
  { value: true, text: 'Opened then', effect: 'Its first balance counts in your saving.' },
  { value: false, text: 'Already had it', effect: 'Its first balance does not count in your saving.' },
];
const STOP_ANSWERS: Answer[] = [
  { value: true, text: 'Closed then', effect: 'It does not count in later months.' },
  { value: false, text: 'Still have it', effect: 'Its last balance is carried over.' },
];

type BoundQuestionsProps = { ledger: Ledger; plan: ImportPlan; onChange: (choice: SeriesChoice) => void };

/** Asks about each account whose amounts start late or stop early. */
export function BoundQuestions({ ledger, plan, onChange }: BoundQuestionsProps): ReactElement | null {
  const { startingLate, stoppingEarly } = findPartialChoices(ledger, plan.choices);
  if (startingLate.length + stoppingEarly.length === 0) return null;
  return (
    <>
      <SectionHeading title="Is this right?" />
      <RowGroup>
        {startingLate.map((choice) => (
          <QuestionRow
            key={`start ${choice.series.name}`}
            title={`${choice.series.name} starts in ${formatMonth(getMonthRange(choice.series).firstMonth)}`}
            answers={START_ANSWERS}
            value={choice.isOpened}
            onChange={(isOpened) => onChange({ ...choice, isOpened })}
          />
        ))}
        {stoppingEarly.map((choice) => (
          <QuestionRow
            key={`stop ${choice.series.name}`}
            title={`${choice.series.name} stops after ${formatMonth(getMonthRange(choice.series).lastMonth)}`}
            answers={STOP_ANSWERS}
            value={choice.isClosed}
            onChange={(isClosed) => onChange({ ...choice, isClosed })}
          />
        ))}
      </RowGroup>
    </>
  );
}

type QuestionRowProps = {
  title: string;
  answers: Answer[];
  value: boolean;
  onChange: (value: boolean) => void;
};

function QuestionRow({ title, answers, value, onChange }: QuestionRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="row">{title}</AppText>
      <AppText variant="secondary" color="textMuted" style={styles.effect}>
        {answers.find((answer) => answer.value === value)?.effect}
      </AppText>
      <SegmentedControl label={title} segments={answers} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  effect: { marginBottom: SPACING.xs },
});
