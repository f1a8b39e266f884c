import { searchAddress, searchStations } from '@salon/contract/stations';
import { listStores } from '@salon/contract/stores';
import { DAY_MS } from '@salon/domain/time/duration';
import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { nominatim } from '../../adapters/geocoder/nominatim.ts';
import { rows } from '../../db/raw.ts';
import { demoGeocoder } from '../../demo/stations.ts';
import { salonForFile, startSalon } from '../../testing/salon.ts';
import { FAULTS, startServiceDouble } from '../../testing/service-double.ts';
import { signInAdmin } from '../../testing/sign-in.ts';
import { makeStore } from '../../testing/stores.ts';

const place = (name, more = {}) => ({
  name,
  display_name: `${name}, Sample Ward, Japan`,
  lat: '35.658',
  lon: '139.7016',
  class: 'railway',
  type: 'station',
  ...more,
});
let answer = (_query) => [200, []];
let requests = [];
const service = await startServiceDouble(({ url, headers }) => {
  requests.push({
    atMs: performance.now(),
    path: url.pathname,
    agent: headers['user-agent'],
    ...Object.fromEntries(url.searchParams),
  });
  return answer(url.searchParams.get('q'));
});
afterAll(service.stop);
const geocoder = nominatim({ url: `${service.url}/`, countries: 'jp', publicUrl: 'https://salon.example' });
const salon = await salonForFile({ adapters: () => ({ geocoder }) });
const { adapters, db } = salon.deps;

const search = (q, language = 'en', server = salon) =>
  server.call(searchStations, { query: { q, language } });
const names = async (...input) => (await search(...input)).stations.map(({ name }) => name);
/** In place of waiting for it. */
const skipGap = () => db.execute(sql`update geocoder_turn set free_at = '2000-01-01'`);

beforeEach(async () => {
  answer = (query) => [200, [place(query.replace(/ station$/, ''))]];
  requests = [];
  service.fault = null;
  adapters.geocoder = geocoder;
  await db.execute(sql`delete from geocoder_turn`);
});

test('three spellings find a station, and two of them share one request', async () => {
  expect(await search('Shibuya')).toEqual({
    stations: [{ name: 'Shibuya', area: 'Sample Ward, Japan', lat: 35.658, lon: 139.7016 }],
    attribution: '© OpenStreetMap contributors',
  });
  expect(await names('shibuya  Station')).toEqual(['Shibuya']);
  await skipGap();
  expect(await names('渋谷駅', 'ja')).toEqual(['渋谷']);
  const always = {
    path: '/search',
    format: 'json',
    limit: '5',
    countrycodes: 'jp',
    agent: 'haircut-salon-booking (+https://salon.example)',
  };
  expect(requests).toMatchObject([
    { ...always, q: 'Shibuya station', 'accept-language': 'en' },
    { ...always, q: '渋谷 station', 'accept-language': 'ja' },
  ]);
});

test("with no countries set, places near the chain's stores are asked for and come first", async () => {
  await makeStore(salon.deps, 'NEAR');
  adapters.geocoder = nominatim({ url: service.url });
  answer = () => [200, [place('Far', { lat: '31.2', lon: '121.4' }), place('Near')]];
  expect(await names('中山')).toEqual(['Near', 'Far']);
  await skipGap();
  const { places } = await (await signInAdmin(salon)).call(searchAddress, {
    query: { address: '1 Road, Town' },
  });
  expect(places[0].name).toBe('Near');
  expect(requests).toMatchObject([{ viewbox: '138,34,141,37' }, { q: '1 Road, Town' }]);
});

test("a search's text is only ever a query value", async () => {
  await search('../status?x=1&limit=40#');
  expect(requests).toMatchObject([{ path: '/search', q: '../status?x=1&limit=40# station', limit: '5' }]);
});

test('stations come first and once, and a place needs only its three documented fields', async () => {
  answer = () => [
    200,
    [
      { display_name: '2, Fuchu Heights, 183-0000, Japan', lat: '35.6', lon: '-139.4' },
      place('Fuchu', { type: 'stop', lat: '35.659' }),
      place('Fuchu'),
      place('Fuchu', { name: '', lat: '34.57', class: undefined, category: 'railway' }),
      place('Fuchu Road', { name: null, type: 'tertiary' }),
    ],
  ];
  expect((await search('Fuchu')).stations.map(({ name, lat }) => [name, lat])).toEqual([
    ['Fuchu', 35.658],
    ['Fuchu', 34.57],
    ['2 Fuchu Heights', 35.6],
    ['Fuchu Road', 35.658],
  ]);
});

test('with no station of the name, the text is tried as typed, a second later', async () => {
  answer = (query) => [200, query === '道の駅' ? [place('道の駅')] : []];
  expect(await names('道の駅')).toEqual(['道の駅']);
  expect(requests.map(({ q }) => q)).toEqual(['道の station', '道の駅']);
  expect(requests[1].atMs - requests[0].atMs).toBeGreaterThanOrEqual(1_000);
});

test('searches at once, on any number of processes, arrive a second apart and are never repeated', async () => {
  const onPostgres = salon.deps.database.kind === 'postgres';
  const second = onPostgres ? await startSalon({ beside: salon, adapters: () => ({ geocoder }) }) : salon;
  if (onPostgres) onTestFinished(second.stop);
  const found = await Promise.all([
    names('Ueno'),
    names('Ueno stn', 'en', second),
    names('Nakano', 'en', second),
    names('Nakano Station'),
  ]);
  expect(found.flat()).toEqual(['Ueno', 'Ueno', 'Nakano', 'Nakano']);
  expect(requests).toHaveLength(2);
  expect(requests[1].atMs - requests[0].atMs).toBeGreaterThanOrEqual(1_000);
});

test('a crowd that cannot be served is told to try again', async () => {
  await db.execute(sql`insert into geocoder_turn (free_at) values (clock_timestamp() + interval '1 hour')`);
  const crowd = Array.from({ length: 30 }, (_, index) => salon.request('GET', `/stations?q=crowd${index}`));
  expect((await Promise.race(crowd)).json.error.code).toBe('rate_limited');
  await salon.call(listStores);
  // A block sends those who are still waiting away at once.
  await db.execute(sql`update geocoder_turn set blocks_in_a_row = 1`);
  for (const { status } of await Promise.all(crowd)) expect([429, 503]).toContain(status);
  expect(requests).toEqual([]);
});

test.each([...FAULTS, 'error', 'object', 'coordinates', 'endless'])(
  'a geocoder whose fault is %s makes search unavailable until it mends',
  async (fault) => {
    const working = answer;
    const replies = {
      error: [500],
      object: [200, { error: 'no' }],
      coordinates: [200, [place('X', { lat: '135' })]],
      endless: [200, Array(5_000).fill(place('X'))],
    };
    if (replies[fault]) answer = () => replies[fault];
    else service.fault = fault;
    if (fault === 'hang') adapters.geocoder = nominatim({ url: service.url }, 100);
    await expect(search(`Mita ${fault}`)).rejects.toMatchObject({ code: 'unavailable' });
    expect(salon.logLines.join()).not.toContain('Mita');

    [answer, service.fault, adapters.geocoder] = [working, null, geocoder];
    await skipGap();
    expect(await names(`Mita ${fault}`)).toEqual([`Mita ${fault}`]);
  },
);

test('after a block, nothing is sent for a time that doubles', async () => {
  const working = answer;
  const pause = async () =>
    (
      await rows(
        db,
        sql`select extract(epoch from free_at - clock_timestamp())::float8 as s from geocoder_turn`,
      )
    )[0].s;
  for (const [status, longerThan] of [
    [429, 1],
    [403, 5],
  ]) {
    answer = () => [status];
    await expect(search('Kanda')).rejects.toMatchObject({ code: 'unavailable' });
    expect(await pause()).toBeGreaterThan(longerThan);
    await expect(search('Meguro')).rejects.toMatchObject({ code: 'unavailable' });
    await skipGap();
  }
  expect(requests.map(({ q }) => q)).toEqual(['Kanda station', 'Kanda station']);
  answer = working;
  expect(await names('Kanda')).toEqual(['Kanda']);
  expect(await pause()).toBeLessThanOrEqual(1);
});

test('a reply is kept for 30 days, answers in an outage after that, and is forgotten in the end', async () => {
  await search('Ebisu');
  await skipGap();
  salon.clock.advance(29 * DAY_MS);
  await search('Ebisu');
  expect(requests).toHaveLength(1);
  salon.clock.advance(2 * DAY_MS);
  answer = () => [500];
  expect(await names('Ebisu')).toEqual(['Ebisu']);
  expect(requests).toHaveLength(2);

  salon.clock.advance(90 * DAY_MS);
  await salon.runJob('forget-station-searches');
  await skipGap();
  await expect(search('Ebisu')).rejects.toMatchObject({ code: 'unavailable' });
});

test('the demo answers from its own list, and with no geocoder search says that it is unavailable', async () => {
  adapters.geocoder = demoGeocoder;
  for (const text of ['Shibuya', 'Shibuya Station', '渋谷駅']) expect(await names(text)).toEqual(['Shibuya']);
  expect(await names('Nowhere')).toEqual([]);
  adapters.geocoder = null;
  await expect(search('Tokyo')).rejects.toMatchObject({ code: 'unavailable' });
  expect((await salon.request('GET', '/stations?q=%20')).status).toBe(400);
});
