import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Instant, QueryNumber, text } from './fields.ts';

/** `field` is a path, such as `name`, or `S01.hours.special.2027-01-01` in an import. Null is no value. */
const FieldChange = v.object({ field: v.string(), from: v.unknown(), to: v.unknown() });
export type FieldChange = v.InferOutput<typeof FieldChange>;

const AuditEntry = v.object({
  id: v.number(),
  at: Instant,
  actor: v.string(),
  action: v.string(),
  subject: v.string(),
  storeCodes: v.array(v.string()),
  changes: v.array(FieldChange),
  /** A list gives only the first few of `changes`. */
  changeCount: v.number(),
  details: v.nullable(v.record(v.string(), v.unknown())),
});
export type AuditEntry = v.InferOutput<typeof AuditEntry>;

export const readAuditLog = endpoint({
  method: 'GET',
  path: '/operator/audit',
  summary: 'What operators changed, newest first, a page at a time',
  access: 'admin',
  /** Every word of `search` must be in the entry, as the console words it, or in the name of one of its stores. */
  query: v.object({ search: v.optional(text(100), ''), before: v.optional(QueryNumber) }),
  /** `older` is the `before` of the next page, if there is one. */
  reply: v.object({ entries: v.array(AuditEntry), older: v.nullable(v.number()) }),
});

export const getAuditEntry = endpoint({
  method: 'GET',
  path: '/operator/audit/:number',
  summary: 'One entry of the audit log, with every old and new value',
  access: 'admin',
  params: v.object({ number: QueryNumber }),
  reply: AuditEntry,
});
