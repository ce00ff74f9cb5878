import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ScreenFrame, screenStyles, useContentStyle } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** A scrolling screen below a fixed header. */
export function StackScreen({
  children,
  ...headerProps
}: ScreenHeaderProps & { children: ReactNode }): ReactElement {
  const contentStyle = useContentStyle('homeBar');
  return (
    <ScreenFrame>
      <ScreenHeader {...headerProps} />
      {/* Focusable, so that a hardware keyboard can scroll a screen without controls. */}
      <ScrollView tabIndex={0} contentContainerStyle={[contentStyle, screenStyles.blocks]}>
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
