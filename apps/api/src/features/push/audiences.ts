import { type SQL, sql } from 'drizzle-orm';

/** Who a broadcast goes to: each turns the broadcast's subject into a query with the column `user_id`. */
export const AUDIENCES: Record<string, (subject: string) => SQL> = {
  'draw-entrants': (month) => sql`select user_id from draw_entries where month = ${month}`,
};
