import { Refusal } from '@salon/contract/errors';
import type { Operator } from '@salon/contract/operators';
import { eq, sql } from 'drizzle-orm';
import { builtOnce } from '../../db/typed-statements.ts';
import type { Deps } from '../../runtime/deps.ts';
import { authenticateCustomer, notSignedIn } from '../accounts/authenticate.ts';
import { sessions, users } from '../accounts/schema.ts';
import { findOperator } from './queries.ts';

export async function requireOperator({ db }: Deps, email: string): Promise<Operator> {
  const operator = await findOperator(db, email);
  if (!operator) throw new Refusal('forbidden', 'Only an operator may do this');
  return operator;
}

const selectEpochs = builtOnce((db, { userId, sessionId }: { userId: string; sessionId?: string | null }) =>
  db
    .select({ epoch: users.roleEpoch, sessionEpoch: sessions.roleEpoch, endedAt: sessions.endedAt })
    .from(users)
    .leftJoin(sessions, sessionId ? eq(sessions.id, sessionId) : sql`false`)
    .where(eq(users.id, userId)),
);

/** The role and the session are read afresh, so that a removal or a sign-out works at once on every process. */
export async function authenticateOperator(deps: Deps, token: string): Promise<Operator> {
  const { userId, email, sessionId } = await authenticateCustomer(deps, token);
  const [operator, [account]] = await Promise.all([
    requireOperator(deps, email),
    selectEpochs(deps.db, { userId, sessionId }),
  ]);
  if (!account || account.endedAt !== null) throw notSignedIn();
  if ((account.sessionEpoch ?? 0) < account.epoch)
    throw new Refusal('forbidden', 'This session is older than the role. Sign in again', {
      reason: 'sign_in_again',
    });
  return operator;
}
