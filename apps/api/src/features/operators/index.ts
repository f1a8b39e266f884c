import { Refusal } from '@salon/contract/errors';
import {
  getOperatorMe,
  inviteOperator,
  listOperators,
  type Operator,
  removeOperator,
  updateOperator,
} from '@salon/contract/operators';
import { route } from '../../http/route.ts';
import type { Deps } from '../../runtime/deps.ts';
import type { Feature } from '../../runtime/feature.ts';
import { authenticateCustomer } from '../accounts/authenticate.ts';
import { mailInvitation } from './invitation.ts';
import { allOperators, findOperator } from './queries.ts';
import { addOperator, changeRole, removeRole } from './roles.ts';

/** A role is in no token and no cache, so taking it away works at once on every process. */
async function requireOperator({ db }: Deps, email: string): Promise<Operator> {
  const operator = await findOperator(db, email);
  if (!operator) throw new Refusal('forbidden', 'Only an operator may do this');
  return operator;
}

export const operatorsFeature: Feature = {
  authenticators: {
    operator: async (deps, token) => requireOperator(deps, (await authenticateCustomer(deps, token)).email),
  },
  routes: [
    route(getOperatorMe, ({ deps, actor }) => requireOperator(deps, actor.email)),
    route(listOperators, async ({ deps }) => ({ operators: await allOperators(deps.db) })),
    route(inviteOperator, async ({ deps, actor, body }) => ({
      ...(await addOperator(deps, actor, body.email, body)),
      mailed: await mailInvitation(deps, body.email, body.language),
    })),
    route(updateOperator, ({ deps, actor, params, body }) => changeRole(deps, actor, params.id, body)),
    route(removeOperator, ({ deps, actor, params }) => removeRole(deps, actor, params.id)),
  ],
};
