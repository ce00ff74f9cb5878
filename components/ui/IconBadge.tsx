import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import type { Month } from '@/lib/domain/schema';
import { formatShortMonthName } from '@/lib/format/formatMonth';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type IconBadgeProps = { icon: IconName; color?: ColorName; isLarge?: boolean };

export function IconBadge({ icon, color = 'textSecondary', isLarge = false }: IconBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, isLarge && styles.large, { backgroundColor: useColors().surfaceRaised }]}>
      <Icon name={icon} color={color} size={isLarge ? 28 : 20} />
    </View>
  );
}

/** A badge with the short name of `month`. A gap month gets a dashed outline. */
export function MonthBadge({ month, isGap = false }: { month: Month; isGap?: boolean }): ReactElement {
  const colors = useColors();
  const fillStyle = isGap
    ? [styles.dashed, { borderColor: colors.textMuted }]
    : { backgroundColor: colors.surfaceRaised };
  return (
    <View aria-hidden style={[styles.badge, fillStyle]}>
      <AppText variant="tab" color={isGap ? 'textMuted' : 'textSecondary'} allowFontScaling={false}>
        {formatShortMonthName(month)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 56, height: 56, borderRadius: RADIUS.button },
  dashed: { borderWidth: 1, borderStyle: 'dashed' },
});
