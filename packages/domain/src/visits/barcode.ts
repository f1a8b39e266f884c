import type { IsoDate } from '../time/calendar.ts';
import { isIsoDate } from '../time/dates.ts';

export interface Barcode {
  /** The one spelling under which a ticket is stored and compared. */
  text: string;
  storeCode: string;
  date: IsoDate;
  number: string;
}

/** Room for a ticket's URL. Anything longer is no ticket. */
const MAX_SCAN_LENGTH = 512;

const PATTERN = /^([A-Z0-9]{1,32})-(\d{4})(\d\d)(\d\d)-(\d{1,32})$/;
const TICKET_URL = /^HTTPS?:\/\/[^?#\s]+\/T\/([^/?#]+)\/?(?:[?#].*)?$/;
/** Keyboards put these where a hyphen is meant, and NFKC leaves them. */
const DASHES = /[\u2010-\u2015\u2212\u30fc]/g;

export function formatBarcode(storeCode: string, date: IsoDate, number: string | number): string {
  return `${storeCode}-${date.replaceAll('-', '')}-${String(number).replace(/^0+(?=\d)/, '')}`;
}

/** What a ticket machine's QR holds: any camera opens it, and the app's scanner reads the barcode from it. */
export function ticketUrl(publicUrl: string, barcode: string): string {
  return `${publicUrl.replace(/\/$/, '')}/t/${barcode}`;
}

/** Reads a scanned or typed `storeCode-yyyymmdd-number`, bare or in a ticket's URL. */
export function parseBarcode(input: string): Barcode | null {
  if (input.length > MAX_SCAN_LENGTH) return null;
  const cleaned = input.normalize('NFKC').trim().toUpperCase().replace(DASHES, '-');
  const match = PATTERN.exec(TICKET_URL.exec(cleaned)?.[1] ?? cleaned);
  if (!match) return null;
  const [, storeCode = '', year, month, day, digits = ''] = match;
  const date = `${year}-${month}-${day}`;
  if (!isIsoDate(date)) return null;
  const text = formatBarcode(storeCode, date, digits);
  return { text, storeCode, date, number: text.slice(text.lastIndexOf('-') + 1) };
}
