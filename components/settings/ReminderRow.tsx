import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipButton } from '@/components/ui/ChipButton';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SPACING } from '@/constants/layout';
import { useAdapters } from '@/hooks/useAdapters';
import { useDeviceValue } from '@/hooks/useDeviceValue';
import { toCalendarDay } from '@/lib/domain/month';
import { formatCalendarDay } from '@/lib/format/formatMonth';
import { REMINDER_HOUR } from '@/lib/reminder/listReminderDates';

import { useReminderDates } from './useReminderDates';
import { useSetting } from './useSetting';

/** `reminderOn` is stored without the permission too, so the reminder starts as soon as it is granted. */
export function ReminderRow(): ReactElement {
  const { notifications } = useAdapters();
  const [reminderOn, saveReminderOn] = useSetting('reminderOn');
  const listDates = useReminderDates();
  const readStatus = useCallback(
    async () => ({ hasPermission: await notifications.hasPermission(), nextDate: listDates()[0] }),
    [listDates, notifications],
  );
  const [status, refreshStatus] = useDeviceValue(readStatus);
  const isBlocked = reminderOn && status?.hasPermission === false;

  async function requestPermission(): Promise<boolean> {
    const isGranted = await notifications.requestPermission().catch(() => false);
    await refreshStatus();
    return isGranted;
  }

  async function switchReminder(isOn: boolean): Promise<void> {
    if (isOn) await requestPermission();
    await saveReminderOn(isOn);
  }

  async function allowNotifications(): Promise<void> {
    // iOS lists the permission in its settings only after one request, which a restored phone has not made.
    if (!(await requestPermission())) await notifications.openSystemSettings();
  }

  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        title="Reminder"
        subtitle={
          status?.nextDate && !isBlocked
            ? `Next on ${formatCalendarDay(toCalendarDay(status.nextDate))}, around ${REMINDER_HOUR}:00`
            : 'On your reference day'
        }
        isOn={reminderOn && !isBlocked}
        onChange={switchReminder}
      />
      {isBlocked && (
        <View style={styles.hint}>
          <InlineMessage
            tone="warning"
            phrase="To get the reminder, allow notifications for Tallymoon in your phone’s settings."
          />
          <View style={styles.actions}>
            <ChipButton icon="open-outline" text="Open phone settings" onPress={allowNotifications} />
            <ChipButton text="Keep it off" onPress={() => saveReminderOn(false)} />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { gap: SPACING.xs, paddingHorizontal: 14, paddingBottom: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
