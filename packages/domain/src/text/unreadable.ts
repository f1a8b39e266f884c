/** Why a typed value cannot be read, each with its English explanation. The console words them in other languages. */
export const UNREADABLE_CAUSES = {
  empty: 'needs a value',
  too_long: 'is too long',
  text_damaged: 'looks garbled. Name the file\'s encoding, or save it as "CSV UTF-8" or xlsx',
  text_doubtful:
    'has other letters in other encodings. Name the file\'s encoding (Windows-1252 for Western Europe and the Americas), or save it as "CSV UTF-8" or xlsx',
  error_cell: "is a formula's error, not a value. Mend the formula",
  total_row: 'starts a row of totals. Delete the row',
  row_too_wide:
    'is a cell beyond the last column. Put quotation marks around any value that holds the separator',
  quote_stray: 'has a stray quotation mark, which swallows the rows below it. Remove the mark',
  code_invalid: 'is not a store code, which is 1 to 32 of A-Z and 0-9',
  code_repeated: 'is already on an earlier row, with other values',
  code_ambiguous: 'could be more than one store, whose codes differ only in leading zeros',
  code_rounded: 'is a long number that the spreadsheet has rounded. Format the column as text',
  store_unknown: 'is not the code of any store. Import the stores first',
  store_incomplete: 'is not the code of any store, and a new store needs a name and an address',
  latitude_invalid: 'is not a latitude from -90 to 90',
  longitude_invalid: 'is not a longitude from -180 to 180',
  position_incomplete: 'is half a position. Give both latitude and longitude, or neither',
  phone_invalid: 'is not a phone number',
  website_invalid: 'is not a web address, such as https://example.com',
  time_zone_invalid: 'is not an IANA time zone, such as Asia/Tokyo',
  time_zone_missing: 'has no time zone. Set SALON_TIME_ZONE, or fill in a "Time zone" column',
  seats_invalid: 'is not a whole number from 1 to 99',
  yes_no_invalid: 'is neither yes nor no',
  count_invalid: 'is not a whole number from 0 to 999',
  hours_invalid: 'is not opening hours. Write 10:00-20:00, or X for closed',
  hours_ambiguous: 'is ambiguous: a time could be before or after noon. Write 09:00-17:00 or 9am-5pm',
  last_admission_invalid: 'is not a last admission within the hours. Write 10:00-20:00 (19:30)',
  week_invalid: "is not a week's hours. Write Mon-Fri 10:00-20:00, Sat 10:00-18:00, Sun closed",
  weekdays_invalid: 'is not a list of weekdays, such as Mon, Tue. Other closed days go in special hours',
  special_hours_invalid: 'is not special hours. Write 2027-01-01: X, 2027-01-02: 10:00-17:00',
  date_invalid: 'is not a date and time that exists. Write it like 2027-01-05 10:30',
  date_ambiguous:
    'is ambiguous: its day, month and year could be in more than one order. Write it like 2027-01-05 10:30',
  date_serial: "is a spreadsheet's serial number for a date. Format the column as a date and time",
  time_missing: 'has no time of day. Write it like 2027-01-05 10:30',
  time_skipped: "never showed on the store's clocks, which went forward then. Add its offset, such as -05:00",
} as const;

export type UnreadableCause = keyof typeof UNREADABLE_CAUSES;

const QUOTED_UNITS = 60;

export function explainCause(reason: UnreadableCause, value: string): string {
  return `${value ? JSON.stringify(value) : 'It'} ${UNREADABLE_CAUSES[reason]}.`;
}

/** A value that a person typed and that has no one meaning. */
export class Unreadable extends Error {
  readonly reason: UnreadableCause;
  readonly value: string;

  constructor(reason: UnreadableCause, value: string) {
    const quoted = value.length > QUOTED_UNITS ? `${value.slice(0, QUOTED_UNITS)}…` : value;
    super(explainCause(reason, quoted));
    this.name = 'Unreadable';
    this.reason = reason;
    this.value = quoted;
  }
}

/** Why `read` found its value unreadable, or null if it did not. */
export function causeOf(read: () => unknown): UnreadableCause | null {
  try {
    read();
    return null;
  } catch (error) {
    if (error instanceof Unreadable) return error.reason;
    throw error;
  }
}
