import { LANGUAGES } from '@salon/domain/people/profile';
import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Instant } from './fields.ts';

export const getService = endpoint({
  method: 'GET',
  path: '/service',
  summary: "The chain's name and look, the server's clock, and what this installation offers",
  access: 'public',
  reply: v.object({
    name: v.string(),
    nameTranslations: v.record(v.picklist(LANGUAGES), v.string()),
    accent: v.string(),
    /** The first is the chain's own. */
    languages: v.array(v.picklist(LANGUAGES)),
    /** A PNG, from the server's origin on. */
    logoUrl: v.nullable(v.string()),
    now: Instant,
    /** The server's release, such as 0.2.0. */
    release: v.string(),
    /** An app of an earlier release must be updated before it can be relied on. */
    oldestAppRelease: v.string(),
    timeZone: v.string(),
    publicUrl: v.string(),
    /** False when `publicUrl` is only the address that the server listens on. */
    publicUrlSet: v.boolean(),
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
