import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MIN_ROW_HEIGHT, SPACING } from '@/constants/layout';
import { useFormatter } from '@/hooks/useFormatter';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatPhrase, joinPhrases, speakPhrase, type Phrase } from '@/lib/format/phrase';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { TouchTarget, type PressHandler } from './TouchTarget';

/** The value moves below the title if it would leave the title less than this width. */
const MIN_TITLE_WIDTH = 84;

export type GroupedRowProps = AccessibilityProps & {
  title: Phrase;
  subtitle?: Phrase;
  value?: Phrase;
  /** A second line below `value`. */
  detail?: Phrase;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  valueColor?: ColorName;
  detailColor?: ColorName;
  /** The sentence for screen readers. It defaults to the four texts in order. */
  spokenPhrase?: Phrase;
  /** Omitted with large text, which needs its width. */
  icon?: IconName;
  /** Non-interactive content in place of `icon`. */
  leading?: ReactNode;
  /** Non-interactive content at the end. A row with `onPress` defaults to a chevron; null omits it. */
  trailing?: ReactNode;
  /** A control of its own, rendered beside the row's touch target because pressables must not nest. */
  control?: ReactNode;
  onPress?: PressHandler;
};

export function GroupedRow({
  title,
  subtitle,
  value,
  detail,
  titleColor,
  subtitleColor = 'textMuted',
  valueColor,
  detailColor = 'textMuted',
  spokenPhrase,
  icon,
  onPress,
  leading,
  trailing = onPress && <Icon name="chevron-forward" size={16} color="textMuted" />,
  control,
  ...accessibilityProps
}: GroupedRowProps): ReactElement {
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const label = speakPhrase(spokenPhrase ?? joinPhrases([title, subtitle, value, detail], ', '), formatter);
  const rowStyle = [styles.row, !control && styles.endPadding];

  const content = (
    <>
      {leading ?? (icon && !hasLargeText && <IconBadge icon={icon} color={titleColor} />)}
      <View style={styles.columns}>
        <View style={[styles.titleColumn, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <AppText variant="row" color={titleColor}>
            {formatPhrase(title, formatter)}
          </AppText>
          {!!subtitle && (
            <AppText variant="secondary" color={subtitleColor}>
              {formatPhrase(subtitle, formatter)}
            </AppText>
          )}
        </View>
        {!!value && (
          <View style={[styles.valueColumn, hasLargeText && styles.fullWidth]}>
            <AppText variant="rowAmount" color={valueColor} style={!hasLargeText && styles.value}>
              {formatPhrase(value, formatter)}
            </AppText>
            {!!detail && (
              <AppText variant="secondary" color={detailColor} style={!hasLargeText && styles.value}>
                {formatPhrase(detail, formatter)}
              </AppText>
            )}
          </View>
        )}
      </View>
      {trailing}
    </>
  );
  return (
    <View style={[styles.container, !!control && styles.endPadding]}>
      {onPress ? (
        <TouchTarget label={label} onPress={onPress} style={rowStyle} {...accessibilityProps}>
          {content}
        </TouchTarget>
      ) : (
        <View accessible aria-label={label} style={rowStyle} {...accessibilityProps}>
          {content}
        </View>
      )}
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  row: {
    flex: 1,
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingStart: 14,
  },
  endPadding: { paddingEnd: 14 },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  titleColumn: { flexGrow: 1, flexShrink: 1 },
  // Yoga ignores the `flexBasis` of a row's only flexible child, so its sibling must be flexible too.
  valueColumn: { flexShrink: 1, maxWidth: '100%' },
  fullWidth: { width: '100%' },
  value: { textAlign: 'right' },
});
