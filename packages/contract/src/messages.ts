import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Id, Instant, QueryNumber, StoreParams, text } from './fields.ts';

export const MESSAGE_CHARACTERS = 1_000;
export const MESSAGES_A_DAY = 3;
export const MESSAGES_A_PAGE = 20;

const Message = v.object({
  id: Id,
  storeCode: v.string(),
  storeName: v.string(),
  /** The customer's, to reply to. */
  email: v.string(),
  text: v.string(),
  sentAt: Instant,
  dealtWith: v.nullable(v.object({ at: Instant, by: v.string() })),
});
export type Message = v.InferOutput<typeof Message>;

export const sendMessage = endpoint({
  method: 'POST',
  path: '/stores/:code/messages',
  summary: `Ask a store for a reply. It is given the customer's address. One person may send ${MESSAGES_A_DAY} a day`,
  access: 'customer',
  idempotent: true,
  params: StoreParams,
  body: v.object({ text: text(MESSAGE_CHARACTERS, 1) }),
  reply: v.object({ id: Id, sentAt: Instant }),
});

export const listMessages = endpoint({
  method: 'GET',
  path: '/operator/messages',
  summary: "Messages to the operator's stores: the open ones oldest first, or those dealt with newest first",
  access: 'operator',
  query: v.object({
    state: v.optional(v.picklist(['open', 'dealt_with']), 'open'),
    page: v.optional(QueryNumber, 1),
  }),
  reply: v.object({ messages: v.array(Message), total: v.number() }),
});

export const markMessage = endpoint({
  method: 'PATCH',
  path: '/operator/messages/:id',
  summary: 'Mark a message as dealt with, or open it again',
  access: 'operator',
  params: v.object({ id: Id }),
  body: v.object({ dealtWith: v.boolean() }),
});
