import type { FieldChange } from '@salon/contract/audit';
import { bigint, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';

export const auditLog = pgTable('audit_log', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  at: instant().notNull(),
  /** An operator's address, a device's name, or the command line. */
  actor: text().notNull(),
  action: text().notNull(),
  subject: text().notNull(),
  storeCodes: text().array().notNull().default([]),
  changes: jsonb().$type<FieldChange[]>().notNull().default([]),
  details: jsonb().$type<Record<string, unknown>>(),
});
