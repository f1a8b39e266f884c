import type { Ticket } from '@salon/contract/tickets';
import { changeSettings } from '../../data/settings';
import { refreshSettings } from '../account/settings';
import { scheduleSurveyAlert } from './survey-alert';
import { giveTicketTo } from './ticket-members';

/** What an accepted scan or correction changes on this device. The ticket stands even if some of it fails. */
export async function afterScan(ticket: Ticket, familyMemberId: string | undefined): Promise<void> {
  void refreshSettings();
  await Promise.allSettled([
    scheduleSurveyAlert(ticket, () => ticket.storeName),
    changeSettings({ lastVisitedStore: ticket.storeCode }),
    giveTicketTo(ticket.barcode, familyMemberId ?? null, Date.parse(ticket.scannedAt)),
  ]);
}
