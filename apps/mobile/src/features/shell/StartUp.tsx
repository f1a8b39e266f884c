import type { ReactNode } from 'react';
import { useClockSync } from '../../data/service';
import { useOfflineCopy } from '../../device/install';
import { onSignOut } from '../account/session';
import { useAccountSync } from '../account/use-account-sync';
import { useFamily, useFamilyLoaded } from '../family/family';
import { useCheckInWatch } from '../line/use-check-in-watch';
import { useReminders } from '../reminders/use-reminders';
import { forgetOpenedResults } from '../stamps/opened-results';
import { dropSurveyDraft } from '../survey/draft';
import { dropUnsent } from '../tickets/unsent';
import { useTicketUpkeep } from '../tickets/use-ticket-upkeep';

onSignOut(dropUnsent, dropSurveyDraft, forgetOpenedResults);

/** What runs for as long as the app is open, one line a feature. All of it loads with the first screen. */
export function StartUp(): ReactNode {
  const family = useFamily();
  useClockSync();
  useCheckInWatch();
  useOfflineCopy();
  useAccountSync();
  useReminders(useFamilyLoaded() ? family : undefined);
  useTicketUpkeep();
  return null;
}
