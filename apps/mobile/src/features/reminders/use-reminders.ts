import { useEffect } from 'react';
import { onForeground } from '../../data/online';
import { useSettings } from '../../data/settings';
import { useAlertPermission } from '../alerts/permission';
import { type RemindedMember, scheduleFamilyReminders, scheduleOwnReminder } from './schedule-reminders';

/**
 * Keeps everyone's reminder scheduled. It looks again on return to the app, since the phone's zone may have changed.
 * `family` is undefined until it has loaded.
 */
export function useReminders(family: readonly RemindedMember[] | undefined): void {
  const { reminderOn, lastCutAt, cutIntervalDays, remindedFor } = useSettings();
  const permission = useAlertPermission();

  // biome-ignore lint/correctness/useExhaustiveDependencies: each of them moves a reminder
  useEffect(() => {
    function schedule(): void {
      scheduleOwnReminder().catch(console.warn);
      if (family) scheduleFamilyReminders(family).catch(console.warn);
    }
    schedule();
    return onForeground(schedule);
  }, [reminderOn, lastCutAt, cutIntervalDays, remindedFor, family, permission]);
}
