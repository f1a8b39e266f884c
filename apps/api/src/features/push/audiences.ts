import type { SQL } from 'drizzle-orm';

/** Who a broadcast goes to: each turns the broadcast's subject into a query with the column `user_id`. */
export const AUDIENCES: Record<string, (subject: string) => SQL> = {};
