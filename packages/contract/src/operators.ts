import { LANGUAGES } from '@salon/domain/people/profile';
import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Email, Id, Instant, StoreCode } from './fields.ts';

export const ROLES = ['admin', 'staff'] as const;

const Operator = v.object({
  id: Id,
  email: v.string(),
  role: v.picklist(ROLES),
  /** The stores of a staff member. Empty for an admin, who has them all. */
  storeCodes: v.array(v.string()),
  invitedAt: Instant,
});

export type Operator = v.InferOutput<typeof Operator>;

const grant = {
  role: v.picklist(ROLES),
  storeCodes: v.optional(v.pipe(v.array(StoreCode), v.maxLength(10_000)), []),
};

const OperatorParams = v.object({ id: Id });

export const getOperatorMe = endpoint({
  method: 'GET',
  path: '/operator/me',
  summary: 'The operator who is signed in. A customer gets 403',
  access: 'operator',
  reply: Operator,
});

export const listOperators = endpoint({
  method: 'GET',
  path: '/operator/operators',
  summary: 'Every operator, by address',
  access: 'admin',
  reply: v.object({ operators: v.array(Operator) }),
});

export const inviteOperator = endpoint({
  method: 'POST',
  path: '/operator/operators',
  summary: 'Give an address a role. Staff need at least one store. An address that has a role gets 409',
  access: 'admin',
  idempotent: true,
  body: v.object({ email: Email, ...grant, language: v.optional(v.picklist(LANGUAGES), 'en') }),
  /** The role holds whether or not the invitation could be mailed. */
  reply: v.object({ ...Operator.entries, mailed: v.boolean() }),
});

export const updateOperator = endpoint({
  method: 'PUT',
  path: '/operator/operators/:id',
  summary: "Change an operator's role or stores. Demoting the last admin gets 409",
  access: 'admin',
  params: OperatorParams,
  idempotent: true,
  body: v.object(grant),
  reply: Operator,
});

export const removeOperator = endpoint({
  method: 'DELETE',
  path: '/operator/operators/:id',
  summary:
    "Take away an operator's role, at once, and revoke the devices that they paired unless `devices=keep`. Removing the last admin gets 409",
  access: 'admin',
  idempotent: true,
  params: OperatorParams,
  query: v.object({ devices: v.optional(v.picklist(['revoke', 'keep']), 'revoke') }),
});
