import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { Logo } from '@/components/ui/Logo';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenFrame, screenStyles, useContentStyle } from '@/components/ui/ScreenFrame';
import { Divider } from '@/components/ui/Surface';
import { SPACING } from '@/constants/layout';
import { useHasTallWindow } from '@/hooks/useHasTallWindow';

export function WelcomeScreen(): ReactElement {
  const footerStyle = useContentStyle('homeBar');
  const hasTallWindow = useHasTallWindow();
  const titleVariant = hasTallWindow ? 'title' : 'headline';
  return (
    <ScreenFrame hasGradient>
      <ScrollView tabIndex={0} contentContainerStyle={[screenStyles.column, styles.content]}>
        <View style={styles.intro}>
          <Logo size={hasTallWindow ? 80 : 48} />
          <AppText role="heading" variant={titleVariant} style={styles.title}>
            Once a month,{'\n'}
            <AppText variant={titleVariant} color="accent">
              see where you stand.
            </AppText>
          </AppText>
          <AppText variant="sentence" color="textSecondary">
            Tallymoon turns a few balances into your net worth and what you really save.
          </AppText>
        </View>
        <RowGroup>
          <GroupedRow
            icon="create-outline"
            title="Just your balances"
            subtitle="No transactions, no bank connection"
          />
          <GroupedRow
            icon="phone-portrait-outline"
            title="Stays on your phone"
            subtitle="No account, no ads, no tracking"
          />
          <GroupedRow icon="leaf-outline" title="No pressure" subtitle="A skipped month is simply a gap" />
        </RowGroup>
      </ScrollView>
      {!hasTallWindow && <Divider />}
      <View style={[footerStyle, styles.footer]}>
        <ActionButton label="Get started" onPress={() => router.navigate('/onboarding/currency')} />
        <ActionButton
          label="Restore a backup"
          variant="secondary"
          onPress={() => router.navigate('/restore')}
        />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, paddingVertical: SPACING.xl },
  intro: { gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  title: { marginTop: SPACING.lg },
  footer: { gap: SPACING.sm },
});
