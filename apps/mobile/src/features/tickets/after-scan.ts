import type { Ticket } from '@salon/contract/tickets';
import { changeSettings } from '../../data/settings';
import { refreshSettings } from '../account/settings';
import { recordFamilyCut } from '../family/family';
import { scheduleSurveyAlert } from './survey-alert';

/** What an accepted scan changes on this device. The ticket stands even if some of it fails. */
export async function afterScan(ticket: Ticket, familyMemberId: string | undefined): Promise<void> {
  if (!ticket.forChild) void refreshSettings();
  await Promise.allSettled([
    scheduleSurveyAlert(ticket),
    changeSettings({ lastVisitedStore: ticket.storeCode }),
    familyMemberId && recordFamilyCut(familyMemberId, Date.parse(ticket.scannedAt)),
  ]);
}
