import { iso } from '@salon/domain/time/dates';
import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that code reads and writes as milliseconds since 1970. In raw SQL, pass `iso(ms)`. */
export const instant = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  toDriver: iso,
  fromDriver: (text) => Date.parse(text),
});
