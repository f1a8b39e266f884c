import { Refusal } from '@salon/contract/errors';
import type { Notice, NoticeFields } from '@salon/contract/notices';
import { eq, inArray } from 'drizzle-orm';
import type { Tx } from '../../db/database.ts';
import { idempotent } from '../../db/idempotent.ts';
import { type Announce, transact } from '../../db/transact.ts';
import type { Operator } from '../../runtime/actors.ts';
import type { Deps } from '../../runtime/deps.ts';
import { auditChange } from '../audit/audit.ts';
import { stores } from '../stores/schema.ts';
import { asNotice, mayEdit, NOTICES_TOPIC } from './queries.ts';
import { type NoticeRow, notices } from './schema.ts';

const SUBJECT_CHARACTERS = 30;

function requireOwnStores(actor: Operator, notice: Pick<Notice, 'storeCodes'>): void {
  if (!mayEdit(actor, notice))
    throw new Refusal('forbidden', 'Staff may post notices only for their own stores');
}

async function checked(tx: Tx, actor: Operator, fields: NoticeFields): Promise<Omit<NoticeRow, 'id'>> {
  requireOwnStores(actor, fields);
  const [startsAt, endsAt] = [Date.parse(fields.startsAt), Date.parse(fields.endsAt)];
  if (endsAt <= startsAt)
    throw new Refusal('invalid_request', 'endsAt: A notice must end after it starts', { field: 'endsAt' });
  const storeCodes = fields.storeCodes && [...new Set(fields.storeCodes)].sort();
  if (storeCodes) {
    const known = await tx.select({ code: stores.code }).from(stores).where(inArray(stores.code, storeCodes));
    const codes = new Set(known.map(({ code }) => code));
    const unknown = storeCodes.find((code) => !codes.has(code));
    if (unknown) throw new Refusal('store_unknown', `There is no store ${unknown}`);
  }
  return { ...fields, storeCodes, startsAt, endsAt };
}

async function requireEditable(tx: Tx, actor: Operator, id: string): Promise<Notice> {
  const [row] = await tx.select().from(notices).where(eq(notices.id, id)).for('update');
  if (!row) throw new Refusal('not_found', 'There is no such notice');
  requireOwnStores(actor, row);
  return asNotice(row);
}

async function record(
  tx: Tx,
  announce: Announce,
  entry: { actor: Operator; nowMs: number },
  before: Notice | null,
  after: Notice | null,
): Promise<void> {
  const characters = [...((after ?? before)?.text ?? '')];
  await auditChange(tx, {
    ...entry,
    action: before ? (after ? 'notice.update' : 'notice.remove') : 'notice.post',
    subject:
      characters.slice(0, SUBJECT_CHARACTERS).join('') + (characters.length > SUBJECT_CHARACTERS ? '…' : ''),
    storeCodes: [...new Set([before, after].flatMap((notice) => notice?.storeCodes ?? []))],
    before: { ...before, id: null },
    after: { ...after, id: null },
  });
  announce(NOTICES_TOPIC);
}

export function addNotice(deps: Deps, actor: Operator, fields: NoticeFields, key?: string): Promise<Notice> {
  const nowMs = deps.clock.now();
  return transact(deps, (tx, announce) =>
    idempotent(tx, { key, caller: actor, request: ['notice', fields], nowMs }, async () => {
      const [row] = await tx
        .insert(notices)
        .values(await checked(tx, actor, fields))
        .returning();
      const notice = asNotice(row as NoticeRow);
      await record(tx, announce, { actor, nowMs }, null, notice);
      return notice;
    }),
  );
}

export function changeNotice(deps: Deps, actor: Operator, id: string, fields: NoticeFields): Promise<Notice> {
  return transact(deps, async (tx, announce) => {
    const before = await requireEditable(tx, actor, id);
    const values = await checked(tx, actor, fields);
    await tx.update(notices).set(values).where(eq(notices.id, id));
    const after = asNotice({ id, ...values });
    await record(tx, announce, { actor, nowMs: deps.clock.now() }, before, after);
    return after;
  });
}

export function deleteNotice(deps: Deps, actor: Operator, id: string): Promise<void> {
  return transact(deps, async (tx, announce) => {
    const before = await requireEditable(tx, actor, id);
    await tx.delete(notices).where(eq(notices.id, id));
    await record(tx, announce, { actor, nowMs: deps.clock.now() }, before, null);
  });
}
