import type { ReactElement } from 'react';

import { Footnote } from '@/components/ui/Footnote';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { useOverlay } from '@/components/ui/OverlayProvider';
import { ReferenceDayGrid } from '@/components/ui/ReferenceDayGrid';
import { formatReferenceDay } from '@/lib/format/formatMonth';

import { useSetting } from './useSetting';

export function ReferenceDayRow(): ReactElement {
  const [referenceDay, saveReferenceDay] = useSetting('referenceDay');
  const showOverlay = useOverlay();

  async function pickDay(): Promise<void> {
    const pickedDay = await showOverlay<number>((close) => (
      <ModalSheet title="Reference day" onClose={close}>
        <Footnote phrase="The day you read your balances. Months you have recorded stay as they are." />
        <ReferenceDayGrid selectedDay={referenceDay} onSelect={close} />
      </ModalSheet>
    ));
    if (pickedDay !== undefined) await saveReferenceDay(pickedDay);
  }

  return (
    <GroupedRow
      icon="calendar-outline"
      title="Reference day"
      value={formatReferenceDay(referenceDay)}
      valueColor="textMuted"
      onPress={pickDay}
    />
  );
}
