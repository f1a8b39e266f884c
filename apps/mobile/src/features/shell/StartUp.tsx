import type { ReactNode } from 'react';
import { useServiceSync } from '../../data/service';
import { useOfflineCopy } from '../../device/install';
import { dropDisputed } from '../account/disputes';
import { SettingsQuestion } from '../account/SettingsQuestion';
import { onSignOut } from '../account/session';
import { useAccountSync } from '../account/use-account-sync';
import { notePushState } from '../alerts/push-state';
import { useFamily, useFamilyLoaded } from '../family/family';
import { useCheckInWatch } from '../line/use-check-in-watch';
import { useReminders } from '../reminders/use-reminders';
import { forgetOpenedResults } from '../stamps/opened-results';
import { forgetFavourites } from '../stores/favourites';
import { dropSurveyDrafts } from '../survey/draft';
import { dropUnsent } from '../tickets/unsent';
import { useTicketUpkeep } from '../tickets/use-ticket-upkeep';
import { UpdateRequest } from './UpdateRequest';

onSignOut(dropUnsent, dropSurveyDrafts, forgetOpenedResults, forgetFavourites, dropDisputed, () =>
  notePushState('none'),
);

/** What runs for as long as the app is open, one line a feature. All of it loads with the first screen. */
export function StartUp(): ReactNode {
  const family = useFamily();
  useServiceSync();
  useCheckInWatch();
  useOfflineCopy();
  useAccountSync();
  useReminders(useFamilyLoaded() ? family : undefined);
  useTicketUpkeep();
  return (
    <>
      <UpdateRequest />
      <SettingsQuestion />
    </>
  );
}
