import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { ChipButton } from '@/components/ui/ChipButton';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { MonthBadge } from '@/components/ui/IconBadge';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { useOverlay } from '@/components/ui/OverlayProvider';
import { RowGroup, RowGroupItem } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useHasMonthBadge } from '@/hooks/useHasMonthBadge';
import type { MonthPreview } from '@/lib/csv/merge/createImportPreview';
import type { Omission } from '@/lib/csv/series/series';
import { formatList } from '@/lib/format/formatList';
import { formatMonth } from '@/lib/format/formatMonth';
import type { Phrase } from '@/lib/format/phrase';

const INLINE_MONTH_COUNT = 3;

type MonthSectionProps = { months: MonthPreview[]; omissions: Omission[] };

/** Lists the months that change first, then the others, each newest first; and then what was left out. */
export function MonthSection({ months, omissions }: MonthSectionProps): ReactElement | null {
  const showOverlay = useOverlay();
  if (months.length === 0) return null;

  const sortedMonths = [
    ...months.filter(({ status }) => status !== 'changed'),
    ...months.filter(({ status }) => status === 'changed'),
  ].reverse();
  const showAllButton = months.length > INLINE_MONTH_COUNT && (
    <ChipButton
      text={`Show all ${months.length}`}
      label={`Show all ${months.length} months`}
      onPress={() => showOverlay((close) => <MonthSheet months={sortedMonths} onClose={close} />)}
    />
  );
  return (
    <>
      <SectionHeading title="Months" action={showAllButton} />
      <RowGroup>
        {sortedMonths.slice(0, INLINE_MONTH_COUNT).map((preview) => (
          <MonthRow key={preview.month} {...preview} />
        ))}
      </RowGroup>
      {omissions.length > 0 && (
        <>
          <SectionHeading title="Left out" />
          <RowGroup>
            {omissions.map(({ reason, items }) => (
              <GroupedRow key={reason} title={reason} subtitle={formatList(items)} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

function MonthSheet({ months, onClose }: { months: MonthPreview[]; onClose: () => void }): ReactElement {
  return (
    <ModalSheet title="All months" isFullHeight onClose={onClose}>
      <FlatList
        tabIndex={0}
        data={months}
        keyExtractor={({ month }) => month}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === months.length - 1}>
            <MonthRow {...item} />
          </RowGroupItem>
        )}
      />
    </ModalSheet>
  );
}

function MonthRow(preview: MonthPreview): ReactElement {
  const { month, status, netWorth, fileTotal, differsFromFileTotal } = preview;
  const hasBadge = useHasMonthBadge();
  return (
    <GroupedRow
      leading={hasBadge && <MonthBadge month={month} />}
      title={formatMonth(month)}
      subtitle={describeStatus(preview)}
      subtitleColor={status === 'changed' ? 'warning' : undefined}
      value={{ amount: netWorth }}
      detail={
        fileTotal === null ? undefined : [{ text: 'File ', spoken: 'file’s total ' }, { amount: fileTotal }]
      }
      detailColor={differsFromFileTotal ? 'warning' : undefined}
    />
  );
}

function describeStatus({ status, netWorth, storedNetWorth }: MonthPreview): Phrase {
  if (storedNetWorth === null) return 'New';
  if (status === 'unchanged') return 'Stays as it is';
  return storedNetWorth === netWorth
    ? 'Changes, same net worth'
    : ['Changes from ', { amount: storedNetWorth }];
}
