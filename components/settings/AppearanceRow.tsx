import type { ReactElement } from 'react';

import { GroupedRow } from '@/components/ui/GroupedRow';
import { useDialogs } from '@/components/ui/useDialogs';

import { useSetting } from './useSetting';

const APPEARANCE_ITEMS = {
  system: {
    value: 'system',
    title: 'System',
    subtitle: 'Follows your phone',
    icon: 'phone-portrait-outline',
  },
  light: { value: 'light', title: 'Light', icon: 'sunny-outline' },
  dark: { value: 'dark', title: 'Dark', icon: 'moon-outline' },
} as const;

export function AppearanceRow(): ReactElement {
  const [appearance, saveAppearance] = useSetting('appearance');
  const { showMenu } = useDialogs();

  async function pickAppearance(): Promise<void> {
    const pickedAppearance = await showMenu({
      title: 'Appearance',
      items: Object.values(APPEARANCE_ITEMS),
      selectedValue: appearance,
    });
    if (pickedAppearance) await saveAppearance(pickedAppearance);
  }

  return (
    <GroupedRow
      icon="contrast-outline"
      title="Appearance"
      value={APPEARANCE_ITEMS[appearance].title}
      valueColor="textMuted"
      onPress={pickAppearance}
    />
  );
}
