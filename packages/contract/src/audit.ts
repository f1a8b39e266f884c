import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Instant, QueryNumber, text } from './fields.ts';

const AuditEntry = v.object({
  id: v.number(),
  at: Instant,
  actor: v.string(),
  action: v.string(),
  subject: v.string(),
  details: v.nullable(v.record(v.string(), v.unknown())),
});
export type AuditEntry = v.InferOutput<typeof AuditEntry>;

export const readAuditLog = endpoint({
  method: 'GET',
  path: '/operator/audit',
  summary: 'What operators changed, newest first, a page at a time',
  access: 'admin',
  query: v.object({ search: v.optional(text(100), ''), before: v.optional(QueryNumber) }),
  /** `older` is the `before` of the next page, if there is one. */
  reply: v.object({ entries: v.array(AuditEntry), older: v.nullable(v.number()) }),
});
