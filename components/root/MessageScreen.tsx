import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { ScreenFrame, screenStyles, useContentStyle } from '@/components/ui/ScreenFrame';
import { StepIntro } from '@/components/ui/StepIntro';

type MessageScreenProps = { icon: IconName; title: string; message: string; children: ReactNode };

/** Explains why the app cannot continue, above the actions in `children`. */
export function MessageScreen({ children, ...introProps }: MessageScreenProps): ReactElement {
  const contentStyle = useContentStyle('homeBar');
  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={[contentStyle, screenStyles.blocks, styles.centered]}>
        <View style={styles.centered}>
          <StepIntro iconColor="warning" {...introProps} />
        </View>
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
});
