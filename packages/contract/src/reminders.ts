import { LANGUAGES } from '@salon/domain/people/profile';
import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Id } from './fields.ts';

const page = {
  path: '/reminders/unsubscribe/:key',
  access: 'public',
  params: v.object({ key: Id }),
  query: v.object({ language: v.optional(v.picklist(LANGUAGES), 'en') }),
  produces: 'text/html',
} as const;

export const askToUnsubscribe = endpoint({
  ...page,
  method: 'GET',
  summary:
    "The page behind the link in a reminder's mail. It changes nothing, since mail scanners open links",
});

export const unsubscribe = endpoint({
  ...page,
  method: 'POST',
  summary: "Turn a customer's reminder off, in one click (RFC 8058)",
});
