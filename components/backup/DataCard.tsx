import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { ScaledAmount } from '@/components/ui/ScaledAmount';
import { Divider, Surface } from '@/components/ui/Surface';
import { SPACING } from '@/constants/layout';
import { useAdapters } from '@/hooks/useAdapters';
import { FormatterContext, useFormatter } from '@/hooks/useFormatter';
import { calculateMonthStats } from '@/lib/domain/calculateMonthStats';
import type { StoredState } from '@/lib/domain/storedState';
import { createAmountFormatter } from '@/lib/format/amountFormatter';
import { formatMonth, formatShortMonth } from '@/lib/format/formatMonth';

import { describeRecords, listRecordCounts } from './describeLedger';

const MIN_CARD_WIDTH = 130;
const NO_DATA_MESSAGES = { empty: 'Nothing yet', unreadable: 'Data that could not be opened' };

export type DeviceData = StoredState | keyof typeof NO_DATA_MESSAGES;

type DataCardProps = { icon: IconName; title: string; data: DeviceData };

/** What a backup or the device holds. Two cards share a row if their text fits. */
export function DataCard({ icon, title, data }: DataCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Surface style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}>
      <IconBadge icon={icon} />
      <AppText role="heading" variant="row">
        {title}
      </AppText>
      {typeof data === 'string' ? (
        <AppText color="textMuted">{NO_DATA_MESSAGES[data]}</AppText>
      ) : (
        <StateSummary title={title} {...data} />
      )}
    </Surface>
  );
}

function StateSummary({ title, settings, ledger }: StoredState & { title: string }): ReactElement {
  const { device } = useAdapters();
  const isHidden = useFormatter().isHidden || settings.areAmountsHidden;
  // A backup has its own currency.
  const formatter = createAmountFormatter(settings.currency, device.getRegion(), isHidden);
  const latestStat = useMemo(() => calculateMonthStats(ledger).at(-1), [ledger]);
  const spokenNetWorth = latestStat
    ? ` Net worth was ${formatter.speakAmount(latestStat.netWorth)} in ${formatMonth(latestStat.month)}.`
    : '';

  return (
    <View
      accessible
      aria-label={`${title} holds ${describeRecords(ledger)}.${spokenNetWorth}`}
      style={styles.summary}
    >
      <View>
        <AppText variant="secondary" color="textMuted">
          Net worth
        </AppText>
        <FormatterContext value={formatter}>
          <ScaledAmount variant="figure" phrase={latestStat ? { amount: latestStat.netWorth } : '–'} />
        </FormatterContext>
        <AppText variant="secondary" color="textMuted">
          {latestStat ? formatShortMonth(latestStat.month) : 'Not recorded'}
        </AppText>
      </View>
      <Divider />
      <AppText color="textSecondary">{listRecordCounts(ledger).join('\n')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1 },
  summary: { gap: SPACING.md },
});
