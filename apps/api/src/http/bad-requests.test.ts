import { ERROR_STATUS } from '@salon/contract/errors';
import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { features } from '../features/index.ts';
import { describedRoutes, probe } from '../testing/described-routes.ts';
import { salonForFile } from '../testing/salon.ts';
import { smallChain } from '../testing/small-chain.ts';

const RUNS = Number(process.env.FUZZ_RUNS ?? 40);
const SEED = Number(process.env.FUZZ_SEED ?? 1);

const salon = await salonForFile();
const chain = await smallChain(salon);
const endpoints = features.flatMap((feature) => feature.routes ?? []).map((route) => route.endpoint);
const endpointOf = (route) =>
  endpoints.find(
    ({ method, path }) => method === route.method && path.replace(/:(\w+)/g, '{$1}') === route.path,
  );
// Deleting the account takes no input, and would end the run.
const routes = (await describedRoutes(salon)).filter(
  (route) => endpointOf(route) && !(route.method === 'DELETE' && route.path === '/me'),
);

const TEXTS = {
  uuid: [chain.ticketId, chain.checkInId, chain.devices.board.id, '00000000-0000-0000-0000-000000000000'],
  date: ['2027-01-05', '2027-01-03', '0000-01-01', '1000-01-01', '9999-12-31', '2027-02-30'],
  'date-time': [
    '2027-01-05T02:00:00Z',
    '1000-01-01T00:00:00+14:00',
    '9999-12-31T23:59:59-23:59',
    '2027-01-05T02:00:00+09',
    '2027-01-05 02:00:00Z',
  ],
  email: ['a@example.com', "o'brien+x@example.com"],
  month: ['2026-12', '2027-01', '1000-01', '9999-12'],
  code: ['MINE', 'mine', 'NONE', 'NEW1'],
  barcode: [chain.barcode, 'OTHER-20270105-1', 'OTHER-00000101-1', `OTHER-20270105-${'9'.repeat(5_000)}`],
  timeZone: ['Asia/Tokyo', 'asia/tokyo', '+09:00', 'Mars/Olympus', 'EST'],
};
const awkwardText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    '\ud83d',
    "'; drop table users; --",
    '%',
    '\\',
    '__proto__',
    'constructor',
    '1',
    '0',
    '-1',
    '1e3',
    '99999999999999999999',
    '2147483648',
    'x'.repeat(3_000),
  ),
  fc.constantFrom(...Object.values(TEXTS).flat()),
  fc.string({ unit: 'grapheme' }),
);
const awkwardNumber = fc.constantFrom(0, -1, 1, 3, 0.5, 1e-320, 999, 32_768, 2 ** 31, 2 ** 53, 1e308);
const junk = fc.oneof(awkwardText, awkwardNumber, fc.jsonValue({ maxDepth: 2 }));

/** Mostly what the schema allows, at its edges, so that a request gets past validation to the SQL. */
function near(schema, name) {
  return fc.oneof({ weight: 12, arbitrary: within(schema, name) }, { weight: 1, arbitrary: junk });
}

function within(schema, name) {
  const options = schema.anyOf ?? schema.oneOf;
  if (options) return fc.oneof(...options.map((option) => within(option, name)));
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([key, field]) => [key, near(field, key)]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(near(schema.items ?? {}, name.replace(/^storeCodes$/, 'code')), {
        minLength: schema.minItems ?? 0,
        maxLength: schema.minItems > 1 ? schema.minItems : 3,
      });
    case 'string': {
      const known = TEXTS[schema.format] ?? TEXTS[name] ?? (name === 'id' && TEXTS.uuid);
      if (known) return fc.constantFrom(...known);
      return schema.pattern
        ? fc.oneof(fc.stringMatching(new RegExp(schema.pattern)), awkwardText)
        : awkwardText;
    }
    case 'integer':
    case 'number':
      return 'maximum' in schema
        ? fc.oneof(
            fc.constantFrom(schema.minimum ?? 0, schema.maximum),
            fc.integer({ min: schema.minimum, max: schema.maximum }),
          )
        : awkwardNumber;
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return junk;
  }
}

const FILE_STARTS = [
  '',
  'store,at,waiting\nMINE,',
  'code,name,address,lat,lon\nNEW2,',
  'PK\x03\x04',
  '\xff\xd8\xff\xe0',
  '\xff\xfe',
  '\xd0\xcf\x11\xe0',
];
const file = fc
  .tuple(
    fc.constantFrom(...FILE_STARTS),
    fc.oneof(
      fc.uint8Array(),
      fc.array(awkwardText, { maxLength: 5 }).map((cells) => Buffer.from(cells.join(','))),
    ),
  )
  .map(([start, rest]) => Buffer.concat([Buffer.from(start, 'latin1'), rest]));

const inUrl = (value) =>
  encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed());

function requestsTo(route) {
  const parameters = (place) => {
    const all = route.parameters.filter((parameter) => parameter.in === place);
    return within(
      {
        type: 'object',
        properties: Object.fromEntries(all.map(({ name, schema }) => [name, schema])),
        required: all.filter(({ required }) => required).map(({ name }) => name),
      },
      '',
    );
  };
  const schema = route.requestBody?.content['application/json']?.schema;
  const json = schema && near(schema, '').map((body) => JSON.stringify(body));
  return fc
    .record({
      params: parameters('path'),
      query: parameters('query'),
      body: json
        ? fc.oneof({ weight: 15, arbitrary: json }, { weight: 1, arbitrary: file })
        : route.requestBody
          ? file
          : fc.constant(undefined),
      headers: fc.record(
        {
          'idempotency-key': fc.oneof(fc.uuid(), fc.constantFrom('same', '', 'k'.repeat(300))),
          cookie: fc.constantFrom('a=%', '=;='),
        },
        { requiredKeys: [] },
      ),
    })
    .map(({ params, query, ...rest }) => {
      const search = Object.entries(query).map(([name, value]) => `${name}=${inUrl(value)}`);
      return {
        ...rest,
        path: `${route.path.replace(/\{(\w+)\}/g, (_, name) => inUrl(params[name]).replaceAll('.', '%252E'))}?${search.join('&')}`,
      };
    });
}

function tokenFor(access) {
  if (Array.isArray(access)) return chain.devices.counter.deviceKey;
  return access === 'customer' ? chain.customer.token : chain.admin.token;
}

const succeeded = new Set();

test.each(routes)(
  '$method $path answers a generated request as described, or refuses it with a code',
  async (route) => {
    const { reply } = endpointOf(route);
    const check = fc.asyncProperty(requestsTo(route), async (request) => {
      const { status, text } = await probe(salon, route.method, {
        ...request,
        token: tokenFor(route['x-access']),
      });
      expect(status, text).toBeLessThan(500);
      if (status < 300) succeeded.add(route);
      if (status >= 400) expect(ERROR_STATUS[JSON.parse(text).error.code]).toBe(status);
      else if (reply) v.parse(reply, JSON.parse(text));
    });
    await fc.assert(check, { seed: SEED, numRuns: RUNS, endOnFailure: true });
  },
);

test('the requests get past validation on most routes', () => {
  expect(succeeded.size).toBeGreaterThan(routes.length * 0.7);
});
