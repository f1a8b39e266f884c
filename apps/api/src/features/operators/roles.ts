import { randomUUID } from 'node:crypto';
import { Refusal } from '@salon/contract/errors';
import type { Operator } from '@salon/contract/operators';
import { mailboxOf } from '@salon/domain/people/mailbox';
import { iso } from '@salon/domain/time/dates';
import { eq, inArray, sql } from 'drizzle-orm';
import type { CoreDeps } from '../../db/core.ts';
import type { Tx } from '../../db/database.ts';
import { idempotent } from '../../db/idempotent.ts';
import { lockUntilCommit } from '../../db/raw.ts';
import { type Announce, transact } from '../../db/transact.ts';
import type { Operator as OperatorActor } from '../../runtime/actors.ts';
import type { Deps } from '../../runtime/deps.ts';
import { users } from '../accounts/schema.ts';
import { type AuditActor, audit } from '../audit/audit.ts';
import { revokeDevicesPairedBy } from '../devices/revoke.ts';
import { stores } from '../stores/schema.ts';
import { findOperator, findOperatorById } from './queries.ts';
import { operatorStores, operators } from './schema.ts';

export type Grant = Pick<Operator, 'role' | 'storeCodes'>;

/** Who asks, and with which `Idempotency-Key`. */
interface Asker {
  actor: OperatorActor | 'command line';
  key?: string | undefined;
}

/** One change at a time, so that two admins who remove each other cannot leave the chain with none. */
function changingRoles<T>(
  deps: CoreDeps,
  { actor, key }: Asker,
  request: unknown[],
  work: (tx: Tx, announce: Announce) => Promise<T>,
): Promise<T> {
  const caller = typeof actor === 'string' ? { email: actor } : actor;
  return transact(deps, (tx, announce) =>
    idempotent(tx, { key, caller, request, nowMs: deps.clock.now() }, async () => {
      await lockUntilCommit(tx, 'operator roles');
      const admins = (): Promise<number> => tx.$count(operators, eq(operators.role, 'admin'));
      const hadAdmin = (await admins()) > 0;
      const result = await work(tx, announce);
      if (hadAdmin && (await admins()) === 0)
        throw new Refusal('conflict', 'The chain needs an admin: add another first', {
          reason: 'last_admin',
        });
      return result;
    }),
  );
}

function auditGrant(
  tx: Tx,
  actor: AuditActor,
  subject: string,
  [before, after]: (Grant | undefined)[],
  nowMs: number,
): Promise<void> {
  const grantOf = (grant?: Grant): Grant | null =>
    grant ? { role: grant.role, storeCodes: grant.storeCodes } : null;
  return audit(tx, {
    actor,
    action: `operator.${before ? (after ? 'update' : 'remove') : 'invite'}`,
    subject,
    storeCodes: [...new Set([...(before?.storeCodes ?? []), ...(after?.storeCodes ?? [])])],
    before: grantOf(before),
    after: grantOf(after),
    nowMs,
  });
}

async function storeIdsOf(tx: Tx, { role, storeCodes }: Grant): Promise<string[]> {
  if (role === 'admin') return [];
  const field = 'storeCodes';
  if (storeCodes.length === 0)
    throw new Refusal('invalid_request', 'Staff need at least one store', { field });
  const found = await tx
    .select({ id: stores.id, code: stores.code })
    .from(stores)
    .where(inArray(stores.code, storeCodes));
  const known = new Set(found.map(({ code }) => code));
  const unknown = storeCodes.find((code) => !known.has(code));
  if (unknown) throw new Refusal('store_unknown', `There is no store ${unknown}`, { field });
  return found.map(({ id }) => id);
}

async function writeGrant(
  tx: Tx,
  actor: AuditActor,
  email: string,
  grant: Grant,
  nowMs: number,
): Promise<Operator> {
  const { role } = grant;
  const storeIds = await storeIdsOf(tx, grant);
  const before = await findOperator(tx, email);
  const id = before?.id ?? randomUUID();
  await tx
    .insert(operators)
    .values({ id, email, mailbox: mailboxOf(email), role, invitedAt: nowMs })
    .onConflictDoUpdate({ target: operators.id, set: { role } });
  await tx.delete(operatorStores).where(eq(operatorStores.operatorId, id));
  if (storeIds.length > 0)
    await tx.insert(operatorStores).values(storeIds.map((storeId) => ({ operatorId: id, storeId })));

  const storeCodes = role === 'admin' ? [] : [...new Set(grant.storeCodes)].sort();
  await auditGrant(tx, actor, email, [before, { role, storeCodes }], nowMs);
  return { id, email, role, storeCodes, invitedAt: before?.invitedAt ?? iso(nowMs) };
}

async function requireKnown(tx: Tx, id: string): Promise<Operator> {
  const operator = await findOperatorById(tx, id);
  if (!operator) throw new Refusal('not_found', 'There is no such operator');
  return operator;
}

export function addOperator(
  deps: CoreDeps,
  actor: Asker['actor'],
  email: string,
  grant: Grant,
  key?: string,
): Promise<Operator> {
  return changingRoles(deps, { actor, key }, ['invite', email, grant], async (tx) => {
    if (await findOperator(tx, email))
      throw new Refusal('conflict', 'This address is already an operator', { reason: 'already_operator' });
    return writeGrant(tx, actor, email, grant, deps.clock.now());
  });
}

/** Also promotes staff. Resolves to false when the address was an admin already. */
export function makeAdmin(deps: CoreDeps, email: string): Promise<boolean> {
  const actor = 'command line';
  return changingRoles(deps, { actor }, [], async (tx) => {
    if ((await findOperator(tx, email))?.role === 'admin') return false;
    await writeGrant(tx, actor, email, { role: 'admin', storeCodes: [] }, deps.clock.now());
    return true;
  });
}

export function changeRole(deps: CoreDeps, asker: Asker, id: string, grant: Grant): Promise<Operator> {
  return changingRoles(deps, asker, ['change role', id, grant], async (tx) =>
    writeGrant(tx, asker.actor, (await requireKnown(tx, id)).email, grant, deps.clock.now()),
  );
}

/** The sessions that they have now stay signed in as a customer's, and no later invitation gives those a role. */
export function removeRole(
  deps: Deps,
  asker: Asker & { actor: OperatorActor },
  id: string,
  devices: 'revoke' | 'keep',
): Promise<void> {
  return changingRoles(deps, asker, ['remove role', id, devices], async (tx, announce) => {
    const removed = await requireKnown(tx, id);
    if (devices === 'revoke') await revokeDevicesPairedBy({ deps, tx, announce }, asker.actor, removed.email);
    await tx.delete(operators).where(eq(operators.id, id));
    await tx
      .update(users)
      .set({ roleEpoch: sql`${users.roleEpoch} + 1` })
      .where(eq(users.email, removed.email));
    await auditGrant(tx, asker.actor, removed.email, [removed, undefined], deps.clock.now());
  });
}
