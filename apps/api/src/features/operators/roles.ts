import { randomUUID } from 'node:crypto';
import { Refusal } from '@salon/contract/errors';
import type { Operator } from '@salon/contract/operators';
import { iso } from '@salon/domain/time/dates';
import { eq, inArray } from 'drizzle-orm';
import type { Tx } from '../../db/database.ts';
import { lockUntilCommit } from '../../db/raw.ts';
import type { CoreDeps } from '../../runtime/deps.ts';
import { type AuditActor, audit } from '../audit/audit.ts';
import { stores } from '../stores/schema.ts';
import { findOperator } from './queries.ts';
import { operatorStores, operators } from './schema.ts';

export type Grant = Pick<Operator, 'role' | 'storeCodes'>;

/** One change at a time, so that two admins who remove each other cannot leave the chain with none. */
function changingRoles<T>({ database }: CoreDeps, work: (tx: Tx) => Promise<T>): Promise<T> {
  return database.transaction(async (tx) => {
    await lockUntilCommit(tx, 'operator roles');
    const admins = (): Promise<number> => tx.$count(operators, eq(operators.role, 'admin'));
    const hadAdmin = (await admins()) > 0;
    const result = await work(tx);
    if (hadAdmin && (await admins()) === 0)
      throw new Refusal('conflict', 'The chain needs an admin: add another first', { reason: 'last_admin' });
    return result;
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
    .values({ id, email, role, invitedAt: nowMs })
    .onConflictDoUpdate({ target: operators.id, set: { role } });
  await tx.delete(operatorStores).where(eq(operatorStores.operatorId, id));
  if (storeIds.length > 0)
    await tx.insert(operatorStores).values(storeIds.map((storeId) => ({ operatorId: id, storeId })));

  const storeCodes = role === 'admin' ? [] : [...new Set(grant.storeCodes)].sort();
  const action = before ? 'operator.update' : 'operator.invite';
  await audit(tx, { actor, action, subject: email, details: { role, storeCodes }, nowMs });
  return { id, email, role, storeCodes, invitedAt: before?.invitedAt ?? iso(nowMs) };
}

function notFound(): Refusal {
  return new Refusal('not_found', 'There is no such operator');
}

export function addOperator(
  deps: CoreDeps,
  actor: AuditActor,
  email: string,
  grant: Grant,
): Promise<Operator> {
  return changingRoles(deps, async (tx) => {
    if (await findOperator(tx, email))
      throw new Refusal('conflict', 'This address is already an operator', { reason: 'already_operator' });
    return writeGrant(tx, actor, email, grant, deps.clock.now());
  });
}

/** Also promotes staff. Resolves to false when the address was an admin already. */
export function makeAdmin(deps: CoreDeps, email: string): Promise<boolean> {
  return changingRoles(deps, async (tx) => {
    if ((await findOperator(tx, email))?.role === 'admin') return false;
    await writeGrant(tx, 'command line', email, { role: 'admin', storeCodes: [] }, deps.clock.now());
    return true;
  });
}

export function changeRole(deps: CoreDeps, actor: AuditActor, id: string, grant: Grant): Promise<Operator> {
  return changingRoles(deps, async (tx) => {
    const [operator] = await tx.select().from(operators).where(eq(operators.id, id));
    if (!operator) throw notFound();
    return writeGrant(tx, actor, operator.email, grant, deps.clock.now());
  });
}

export function removeRole(deps: CoreDeps, actor: AuditActor, id: string): Promise<void> {
  return changingRoles(deps, async (tx) => {
    const [removed] = await tx.delete(operators).where(eq(operators.id, id)).returning();
    if (!removed) throw notFound();
    const { email: subject, role } = removed;
    await audit(tx, {
      actor,
      action: 'operator.remove',
      subject,
      details: { role },
      nowMs: deps.clock.now(),
    });
  });
}
