import type { ReactElement } from 'react';

import { LineChart } from '@/components/chart/LineChart';
import { CardHeadline } from '@/components/ui/CardHeadline';
import { FigureColumns, type Figure } from '@/components/ui/FigureColumns';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { SummaryText } from '@/components/ui/SummaryText';
import { Divider, Surface } from '@/components/ui/Surface';
import type { ImportPreview, MonthPreview } from '@/lib/csv/merge/createImportPreview';
import type { ImportPlan } from '@/lib/csv/merge/importPlan';
import { formatMonth } from '@/lib/format/formatMonth';

import { describeImport, describeTotalDifference } from './describeImport';

const CHART_HEIGHT = 88;

type PreviewSummaryProps = { fileName: string; plan: ImportPlan; preview: ImportPreview };

export function PreviewSummary({ fileName, plan, preview }: PreviewSummaryProps): ReactElement {
  const { months } = preview;
  const [firstMonth, lastMonth] = [months[0], months.at(-1)];
  const keepsMismatchedTotal = plan.keepsTotal && preview.totalMismatch !== null;
  const totalDifference = keepsMismatchedTotal ? null : describeTotalDifference(months);
  const points = months.map(({ month, netWorth }) => ({ month, value: netWorth, details: [] }));
  return (
    <>
      <SummaryText phrase={describeImport(fileName, plan, preview)} />
      {firstMonth && lastMonth && (
        <Surface>
          <CardHeadline
            label={`Net worth · ${formatMonth(lastMonth.month)}`}
            value={{ amount: lastMonth.netWorth, isExact: true }}
          />
          <Divider />
          <FigureColumns figures={listFigures(months, lastMonth)} />
          {totalDifference && <InlineMessage tone="warning" phrase={totalDifference} />}
          {preview.warnings.map((warning) => (
            <InlineMessage key={warning} tone="warning" phrase={warning} />
          ))}
          {months.length > 1 && (
            <LineChart
              height={CHART_HEIGHT}
              series={[{ kind: 'area', color: 'accent', points }]}
              summary={[
                'Imported net worth: from ',
                { amount: firstMonth.netWorth },
                ' to ',
                { amount: lastMonth.netWorth },
                '.',
              ]}
            />
          )}
        </Surface>
      )}
    </>
  );
}

function listFigures(months: MonthPreview[], { fileTotal, differsFromFileTotal }: MonthPreview): Figure[] {
  const createCountFigure = (label: string, status: MonthPreview['status']): Figure => {
    const count = months.filter((month) => month.status === status).length;
    return { label, value: String(count), detail: count === 1 ? 'month' : 'months' };
  };
  const countFigures = [createCountFigure('Adds', 'new'), createCountFigure('Changes', 'changed')];
  if (fileTotal === null) return countFigures;
  const totalFigure: Figure = {
    label: 'File’s total',
    value: { amount: fileTotal },
    valueColor: differsFromFileTotal ? 'warning' : 'accent',
    detail: differsFromFileTotal ? 'differs' : 'matches',
  };
  return [totalFigure, ...countFigures];
}
