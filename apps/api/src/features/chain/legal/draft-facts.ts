import { MESSAGES_A_DAY } from '@salon/contract/messages';
import type { LegalPage } from '@salon/domain/chain/legal-pages';
import { MESSAGES_KEPT_DAYS, PLACES_KEPT_DAYS } from '@salon/domain/chain/retention';
import { MISS_WINDOW_MS, MISSES_ALLOWED, SUSPENSION_MS } from '@salon/domain/line/check-in';
import { HOLD_MS } from '@salon/domain/line/progress';
import { DAY_MS, MINUTE_MS } from '@salon/domain/time/duration';
import { MIN_PEOPLE } from '@salon/domain/visits/satisfaction';
import { DAILY_TICKET_CAP } from '@salon/domain/visits/ticket';
import { VOUCHER_LIFETIME_MS } from '@salon/domain/visits/voucher';

/** The figures that the drafts quote, from the rules themselves. */
export const RULES = {
  placeDays: PLACES_KEPT_DAYS,
  messageDays: MESSAGES_KEPT_DAYS,
  messagesADay: MESSAGES_A_DAY,
  ticketsADay: DAILY_TICKET_CAP,
  people: MIN_PEOPLE,
  holdMinutes: HOLD_MS / MINUTE_MS,
  misses: MISSES_ALLOWED,
  missDays: MISS_WINDOW_MS / DAY_MS,
  pauseDays: SUSPENSION_MS / DAY_MS,
  voucherDays: VOUCHER_LIFETIME_MS / DAY_MS,
};

interface DraftFacts {
  name: string;
  company: string;
  timeZone: string;
  phonePush: boolean;
  stationSearch: boolean;
  mapHost: string | null;
  pictureHost: string | null;
}

/** A line that does not apply to this installation is false or empty. */
export type Drafts = Record<LegalPage, (facts: DraftFacts) => (string | false | null)[]>;
