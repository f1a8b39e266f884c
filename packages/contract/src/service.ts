import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Instant } from './fields.ts';

export const getService = endpoint({
  method: 'GET',
  path: '/service',
  summary: "The server's clock, and what this installation offers",
  access: 'public',
  reply: v.object({
    now: Instant,
    timeZone: v.string(),
    publicUrl: v.string(),
    demo: v.boolean(),
    signIn: v.boolean(),
    push: v.boolean(),
    stationSearch: v.boolean(),
    mapStyleUrl: v.nullable(v.string()),
  }),
});

export const getOpenApi = endpoint({
  method: 'GET',
  path: '/openapi.json',
  summary: 'This description',
  access: 'public',
  reply: v.record(v.string(), v.unknown()),
});
