import {
  getOperatorMe,
  inviteOperator,
  listOperators,
  removeOperator,
  updateOperator,
} from '@salon/contract/operators';
import type { Feature } from '../../http/feature.ts';
import { route } from '../../http/route.ts';
import { authenticateOperator, requireOperator } from './authenticate.ts';
import { mailInvitation } from './invitation.ts';
import { allOperators } from './queries.ts';
import { addOperator, changeRole, removeRole } from './roles.ts';

export const operatorsFeature: Feature = {
  authenticators: { operator: authenticateOperator },
  routes: [
    route(getOperatorMe, ({ deps, actor }) => requireOperator(deps, actor.email)),
    route(listOperators, async ({ deps }) => ({ operators: await allOperators(deps.db) })),
    route(inviteOperator, async ({ deps, actor, body, idempotencyKey }) => {
      const invited = await addOperator(deps, actor, body.email, body, idempotencyKey);
      return { ...invited, mailed: await mailInvitation(deps, invited, body.language) };
    }),
    route(updateOperator, ({ deps, actor, params, body, idempotencyKey: key }) =>
      changeRole(deps, { actor, key }, params.id, body),
    ),
    route(removeOperator, ({ deps, actor, params, query, idempotencyKey: key }) =>
      removeRole(deps, { actor, key }, params.id, query.devices),
    ),
  ],
};
