import { useEffect } from 'react';
import { onForeground } from '../../data/online';
import { useSettings } from '../../data/settings';
import { useLanguage } from '../../strings/language';
import { useFamily, useFamilyLoaded } from '../family/family';
import { useAlertPermission } from './permission';
import { scheduleFamilyReminders, scheduleOwnReminder } from './schedule-reminders';

/** Keeps everyone's reminder scheduled. It looks again on return to the app, since the phone's zone may have changed. */
export function useReminders(): void {
  const { reminderOn, lastCutAt, cutIntervalDays, remindedFor } = useSettings();
  const family = useFamily();
  const familyLoaded = useFamilyLoaded();
  const language = useLanguage();
  const permission = useAlertPermission();

  // biome-ignore lint/correctness/useExhaustiveDependencies: each of them moves or rewords a reminder
  useEffect(() => {
    function schedule(): void {
      scheduleOwnReminder().catch(console.warn);
      if (familyLoaded) scheduleFamilyReminders(family).catch(console.warn);
    }
    schedule();
    return onForeground(schedule);
  }, [reminderOn, lastCutAt, cutIntervalDays, remindedFor, family, familyLoaded, language, permission]);
}
