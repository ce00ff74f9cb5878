import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { ScaledAmount } from '@/components/ui/ScaledAmount';
import { Divider, Surface } from '@/components/ui/Surface';
import { SPACING } from '@/constants/layout';
import { CHARACTER_WIDTH_RATIO, TEXT_VARIANTS } from '@/constants/typography';
import { useAdapters } from '@/hooks/useAdapters';
import { useCardWidth } from '@/hooks/useCardWidth';
import { FormatterContext, useFormatter } from '@/hooks/useFormatter';
import { calculateMonthStats } from '@/lib/domain/calculateMonthStats';
import type { StoredState } from '@/lib/domain/storedState';
import { createAmountFormatter } from '@/lib/format/amountFormatter';
import { formatMonth, formatShortMonth } from '@/lib/format/formatMonth';
import { formatPhrase } from '@/lib/format/phrase';

import { describeRecords, listRecordCounts } from './describeLedger';

const MIN_CONTENT_WIDTH = 96;
/** The two paddings and the gap between the contents of two cards in a row. */
const CONTENT_GAP = 2 * SPACING.lg + SPACING.md;
const NO_DATA_MESSAGES = { empty: 'Nothing yet', unreadable: 'Data that could not be opened' };

export type DeviceData = StoredState | keyof typeof NO_DATA_MESSAGES;

type CardHeading = { icon: IconName; title: string };
type CardFrameProps = CardHeading & { amountWidth?: number; children: ReactNode };

/** What a backup or the device holds. */
export function DataCard({ data, ...heading }: CardHeading & { data: DeviceData }): ReactElement {
  if (typeof data !== 'string') return <StateCard {...heading} {...data} />;
  return (
    <CardFrame {...heading}>
      <AppText color="textMuted">{NO_DATA_MESSAGES[data]}</AppText>
    </CardFrame>
  );
}

/** Takes half of a row if its content fits, and otherwise the whole row. */
function CardFrame({ icon, title, amountWidth = 0, children }: CardFrameProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const contentWidth = Math.max(amountWidth, MIN_CONTENT_WIDTH) * fontScale;
  const fitsHalfRow = 2 * contentWidth + CONTENT_GAP <= useCardWidth();
  return (
    <Surface style={fitsHalfRow ? styles.halfRow : styles.fullRow}>
      <IconBadge icon={icon} />
      <AppText role="heading" variant="row">
        {title}
      </AppText>
      {children}
    </Surface>
  );
}

function StateCard({ icon, title, settings, ledger }: CardHeading & StoredState): ReactElement {
  const { device } = useAdapters();
  const isHidden = useFormatter().isHidden || settings.areAmountsHidden;
  // A backup has its own currency.
  const formatter = createAmountFormatter(settings.currency, device.getRegion(), isHidden);
  const latestStat = useMemo(() => calculateMonthStats(ledger).at(-1), [ledger]);
  const spokenNetWorth = latestStat
    ? ` Net worth was ${formatter.speakAmount(latestStat.netWorth)} in ${formatMonth(latestStat.month)}.`
    : '';
  const netWorth = latestStat ? { amount: latestStat.netWorth } : '–';
  const amountWidth =
    formatPhrase(netWorth, formatter).length * TEXT_VARIANTS.figure.fontSize * CHARACTER_WIDTH_RATIO;

  return (
    <CardFrame icon={icon} title={title} amountWidth={amountWidth}>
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
            <ScaledAmount variant="figure" phrase={netWorth} />
          </FormatterContext>
          <AppText variant="secondary" color="textMuted">
            {latestStat ? formatShortMonth(latestStat.month) : 'Not recorded'}
          </AppText>
        </View>
        <Divider />
        <AppText color="textSecondary">{listRecordCounts(ledger).join('\n')}</AppText>
      </View>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  halfRow: { flexBasis: '40%', flexGrow: 1 },
  fullRow: { flexBasis: '100%' },
  summary: { gap: SPACING.md },
});
