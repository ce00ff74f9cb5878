import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import type { Phrase } from '@/lib/format/phrase';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { SummaryText } from './SummaryText';

type StepIntroProps = { icon?: IconName; iconColor?: ColorName; title: string; message: Phrase };

/** The headline and explanation that open a step of a guided flow. */
export function StepIntro({ icon, iconColor = 'accent', title, message }: StepIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      {icon && <IconBadge icon={icon} color={iconColor} isLarge />}
      <AppText role="heading" variant="headline" style={icon && styles.titleBelowIcon}>
        {title}
      </AppText>
      <SummaryText phrase={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  titleBelowIcon: { marginTop: SPACING.sm },
});
