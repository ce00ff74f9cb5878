import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ScreenFrame, screenStyles, useContentStyle } from './ScreenFrame';
import { TabHeader } from './ScreenHeader';

type TabScreenProps = { title: string; actions?: ReactNode; children: ReactNode };

/** A scrolling tab with a large title. */
export function TabScreen({ title, actions, children }: TabScreenProps): ReactElement {
  const contentStyle = useContentStyle('tabBar');
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <ScreenFrame>
      <ScrollView ref={scrollRef} contentContainerStyle={[contentStyle, screenStyles.blocks]}>
        <TabHeader title={title} actions={actions} />
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
