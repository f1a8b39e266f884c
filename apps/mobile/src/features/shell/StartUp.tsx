import type { ReactNode } from 'react';
import { useClockSync } from '../../data/service';
import { useOfflineCopy } from '../../device/install';
import { useAccountSync } from '../account/use-account-sync';
import { useCheckInWatch } from '../line/use-check-in-watch';
import { useReminders } from '../reminders/use-reminders';
import { useTicketUpkeep } from '../tickets/use-ticket-upkeep';

/** What runs for as long as the app is open, one line a feature. All of it loads with the first screen. */
export function StartUp(): ReactNode {
  useClockSync();
  useCheckInWatch();
  useOfflineCopy();
  useAccountSync();
  useReminders();
  useTicketUpkeep();
  return null;
}
