import { useSaveChange } from '@/hooks/useSaveChange';
import { useAppSelector } from '@/hooks/useStore';
import type { Settings } from '@/lib/domain/schema';
import { saveSettings } from '@/lib/store/saveThunks';
import { selectSettings } from '@/lib/store/selectors';

/** Returns the value of the setting `key` and a function that stores a new one. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): [value: Settings[Key], saveValue: (value: Settings[Key]) => Promise<unknown>] {
  const settings = useAppSelector(selectSettings);
  const saveChange = useSaveChange();
  return [settings[key], (value) => saveChange(saveSettings({ [key]: value }))];
}
