import { HOUR_MS, MINUTE_MS } from '../time/duration.ts';

export const TICKET_STATES = ['waiting', 'open', 'answered', 'expired'] as const;
export type TicketState = (typeof TICKET_STATES)[number];

export const SURVEY_DELAY_MS = 60 * MINUTE_MS;
export const TICKET_LIFETIME_MS = 168 * HOUR_MS;
export const DAILY_TICKET_CAP = 3;

export interface TicketTimes {
  scannedAtMs: number;
  answeredAtMs: number | null;
}

export function opensAtMs(scannedAtMs: number): number {
  return scannedAtMs + SURVEY_DELAY_MS;
}

export function expiresAtMs(scannedAtMs: number): number {
  return scannedAtMs + TICKET_LIFETIME_MS;
}

/** The one rule for a ticket's state. The server, its jobs and the app's cards all follow it. */
export function ticketState({ scannedAtMs, answeredAtMs }: TicketTimes, nowMs: number): TicketState {
  if (answeredAtMs !== null) return 'answered';
  if (nowMs >= expiresAtMs(scannedAtMs)) return 'expired';
  return nowMs >= opensAtMs(scannedAtMs) ? 'open' : 'waiting';
}
