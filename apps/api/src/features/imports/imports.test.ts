import { truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { getImportProgress, importStores, importWaits } from '@salon/contract/imports';
import { addStore, editStore, exportStoresCsv, exportStoresXlsx } from '@salon/contract/store-records';
import { listStores } from '@salon/contract/stores';
import { eq } from 'drizzle-orm';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import writeXlsx from 'write-excel-file/node';
import { salonForFile } from '../../testing/salon.ts';
import { signInAdmin } from '../../testing/sign-in.ts';
import { everyDay, makeStore } from '../../testing/stores.ts';
import { findStore } from '../stores/find-store.ts';
import { waitSamples } from '../waits/schema.ts';
import { EXPORT_BATCH } from './export-stores.ts';
import { importWaits as importWaitsFrom } from './import-waits.ts';
import { MAX_UNPACKED_BYTES } from './workbook-parts.ts';

const salon = await salonForFile();
const admin = (await signInAdmin(salon)).call;
const sendStores = (file, dryRun) => admin(importStores, { file, query: { dryRun } });
const sendWaits = (file, dryRun) => admin(importWaits, { file, query: { dryRun } });
const refusalOf = (sending) =>
  sending.then(
    () => expect.unreachable(),
    (error) => error,
  );
const stored = (code) => findStore(salon.deps.db, code);
const xlsx = (rows) => writeXlsx(rows).toBuffer();

describe('stores', () => {
  const HEADER = 'Store code,Business name,Address line 1,Latitude,Longitude';
  const ROWS = [
    [...HEADER.split(','), 'Seats', 'Monday hours', 'Manager'],
    ['S01', '﨑山①番街店', '東京都中野区中野５丁目', 35.7068, 139.6655, 4, '10:00-13:00, 14:00-20:00', '03'],
    ['S02', '銀座 "本店"', '東京都中央区銀座', 35.67, 139.765, null, 'X', null],
  ];
  const csv = (rows, separator, newline = '\r\n') =>
    rows
      .map((row) => row.map((cell) => `"${String(cell ?? '').replaceAll('"', '""')}"`).join(separator))
      .join(newline);

  test('a dry run reports what the import then does', async () => {
    const preview = await sendStores(csv(ROWS, ','), 'true');
    expect(preview).toMatchObject({ added: 2, changes: [{ code: 'S01', isNew: true }, { code: 'S02' }] });
    expect((await salon.call(listStores)).stores).toEqual([]);
    expect(await sendStores(csv(ROWS, ','))).toEqual({ ...preview, dryRun: false });
    expect((await salon.call(listStores)).stores).toMatchObject([
      { name: '﨑山①番街店', lat: 35.7068, seats: 4, timeZone: 'Asia/Tokyo' },
      { name: '銀座 "本店"', seats: null, hours: { weekly: [[], null, null, null, null, null, null] } },
    ]);
  });

  const decimalCommas = ROWS.map((row) =>
    row.map((cell) => (typeof cell === 'number' ? `${cell}`.replace('.', ',') : cell)),
  );
  test.each([
    [
      'Shift_JIS under a title',
      () => iconv.encode(csv([['店舗一覧; 1月'], [], ...ROWS, [], ['', '']], ','), 'shift_jis'),
    ],
    ['UTF-16 with tabs', () => iconv.encode(csv(ROWS, '\t'), 'utf-16le', { addBOM: true })],
    ['semicolons and decimal commas', () => `\uFEFF${csv(decimalCommas, ';', '\r')}`],
    [
      'short names in capitals',
      () =>
        csv([['CODE', 'NAME', 'Address', 'LAT', 'lon', 'seats', 'monday_hours', ''], ...ROWS.slice(1)], ','),
    ],
    ['two files joined', () => csv([...ROWS, ...ROWS], ',', '\n')],
    ['xlsx', () => xlsx([['Our stores'], [], ...ROWS])],
  ])('the same sheet as %s holds the same stores', async (_, make) => {
    expect(await sendStores(await make())).toMatchObject({ added: 0, updated: 0, unchanged: 2 });
  });

  test('empty cells between tabs keep their place, and text far down a long file keeps its letters', async () => {
    const filler = `S02\t\tGinza\tRoad\t\t1\t2\t${'x'.repeat(1_000)}\n`.repeat(250);
    const file = `code\tSeats\tname\taddress\tLocality\tlat\tlon\tNotes\n${filler}S03\t\t渋谷 Café\tRoad\t\t1\t2`;
    expect((await sendStores(file, 'true')).changes.map(({ name }) => name)).toEqual(['Ginza', '渋谷 Café']);
  });

  test('a few letters that fit two encodings are read right or refused, never stored garbled', async () => {
    const sheet = (name, encoding) => iconv.encode(`${HEADER}\nE1,${name},1 Road,35,139`, encoding);
    for (const name of '東京 池袋 京都 横浜 中野 梅田 本店 札幌 福岡 大宮 駅前店 横浜店 渋谷'.split(' ')) {
      const outcome = await sendStores(sheet(name, 'sjis'), 'true').then(
        ({ changes }) => changes[0].name,
        ({ message }) => message,
      );
      expect(outcome).toMatch(new RegExp(`^${name}$|^Row 2, column "Business name": .* as "CSV UTF-8"`));
    }
    for (const name of ['Coiffure Élégance', 'Joe’s', 'Cut – “Go”', 'Montréal Bélanger'])
      expect((await sendStores(sheet(name, 'win1252'), 'true')).changes).toMatchObject([{ name }]);
  });

  test('a column that the file lacks keeps its values, and an edit begun earlier is refused', async () => {
    await sendStores(`${HEADER},Locality,Sunday hours\nS01,Nakano,5 Broadway,35.7,139.6,Tokyo,09:00-17:00`);
    const report = await sendStores(`${HEADER}\nS01,Nakano,6 Broadway,35.7,139.6`);
    expect(report.changes).toMatchObject([
      { code: 'S01', name: 'Nakano', isNew: false, columns: ['Address line 1'] },
    ]);
    const { locality, seats, hours } = await stored('S01');
    expect([locality, seats, hours.weekly[0].length, hours.weekly[6].length]).toEqual(['Tokyo', 4, 2, 1]);
    const late = admin(editStore, { params: { code: 'S01' }, body: { version: 2, seats: 1 } });
    await expect(late).rejects.toMatchObject({ code: 'conflict' });
  });

  test.each([
    ['B/2,Bad,Road,1,2,', 'Row 4, column "Store code": "B/2" is not a store code'],
    ['B2,,Road,1,2,', 'Row 4, column "Business name": It needs a value'],
    ['B2,Bad,Road,139.7,35.6,', 'Row 4, column "Latitude": "139.7" is not a latitude'],
    ['B2,Bad,Road,1,2,JST+9', 'Row 4, column "Time zone": "JST+9" is not an IANA time zone'],
    ['B1,Other,Road,1,2,', 'Row 4, column "Store code": "B1" is already on an earlier row'],
    ['B2,Bad,Road,35,6,139,7', 'Row 4, column "G": "7" is a cell beyond the last column'],
    ['B2,Bad,Road,35,,', 'Row 4, column "Longitude": "35" is half a position'],
    ['B2,#REF!,Road,1,2,', 'Row 4, column "Business name": "#REF!" is a formula\'s error'],
    ['Total,1 store,1,,,', 'Row 4, column "Store code": "Total" starts a row of totals'],
    ['1.23E+11,Bad,Road,1,2,', '"1.23E+11" is a long number that the spreadsheet has rounded'],
    ['B2', 'Row 4, column "Store code": "B2" is not the code of any store, and a new store needs'],
    ['B2,"Bad,Road,1,2,\nB3,"Good",Road,1,2,', 'Row 4, column "Business name": "\\"Bad,Road'],
    ['B2,"Bad,Road,1,2,\nB3,Good",Road,1,2,', 'has a stray quotation mark'],
    ['B2,"Bad,Road,1,2,\nB3,Good,Road,1,2,', 'Row 4 opens a quotation mark'],
  ])('the row %j is named, and nothing is stored', async (row, message) => {
    const refusal = await refusalOf(sendStores(`${HEADER},Time zone\nB1,Good,Road,1,2,\n\n${row}`));
    expect([refusal.code, refusal.details.row]).toEqual(['import_invalid', 4]);
    expect(refusal.message).toContain(message);
    expect(await stored('B1')).toBeUndefined();
  });

  test.each([
    ['no code', 'Title\nname;address;lat\n', 'Row 2 should be the header, but has no column "Store code"'],
    ['a column twice', `${HEADER},Latitude\n`, 'two columns named "Latitude"'],
    ['nothing', '\r\n,,\r\n', 'This file is empty'],
    ['noise', Buffer.from(Array.from({ length: 3_000 }, (_, index) => (index * index) % 251)), 'Row '],
    ['another kind of zip', zipSync({ 'photo.jpg': new Uint8Array(9) }), 'not an xlsx workbook'],
    ['old Excel', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'old .xls format'],
  ])('a file with %s is refused with the cause', async (_, file, message) => {
    expect(await refusalOf(sendStores(file))).toMatchObject({
      code: 'import_invalid',
      message: expect.stringContaining(message),
    });
  });

  test('an export runs no formula in a spreadsheet, and imports back unchanged', async () => {
    const hours = everyDay('18:00-02:00', '2027-01-01: X, 2027-01-02: 10:00-12:00, 13:00-17:00');
    const texts = { name: '=1+1', address: "'@home;=2", addressLine2: '-1F\nrear', postalCode: '0800' };
    await admin(addStore, { body: { code: '007', ...texts, lat: -37.8, lon: 1e-7, hours, active: false } });
    const text = await (await admin(exportStoresCsv)).text();
    expect(text).toContain(`007,'=1+1,"''@home;=2",'-1F rear,,,0800,-37.8,`);
    const workbook = await (await admin(exportStoresXlsx)).arrayBuffer();
    for (const file of [text, workbook])
      expect(await sendStores(file)).toMatchObject({ added: 0, updated: 0, unchanged: 3 });
  });

  test.each([2 * EXPORT_BATCH, 2 * EXPORT_BATCH + 1])(
    'an export of %i stores has each once',
    async (count) => {
      const more = Array.from({ length: count - 3 }, (_, index) => `M${index},Name,Street,35,139`);
      await sendStores([HEADER, ...more].join('\n'));
      for (const format of [exportStoresCsv, exportStoresXlsx]) {
        const file = await (await admin(format)).arrayBuffer();
        expect(await sendStores(file)).toMatchObject({ added: 0, updated: 0, unchanged: count });
      }
    },
  );
});

describe('wait history', () => {
  const history = (...rows) => ['store,at,waiting', ...rows].join('\n');
  async function samplesOf(code) {
    const { id } = await stored(code);
    const found = await salon.deps.db
      .select()
      .from(waitSamples)
      .where(eq(waitSamples.storeId, id))
      .orderBy(waitSamples.at);
    return found.map(({ at, waiting }) => `${new Date(at).toJSON().slice(0, 19)} ${waiting}`);
  }

  test('a store has one sample an instant: a repeat changes nothing, and a later count replaces it', async () => {
    await makeStore(salon.deps, 'H1');
    const file = history(
      'H1,2027/1/4 10:30,3',
      'h1,2027-01-04T01:00:00Z,9',
      'H1,2027-01-04 10:00,2.0',
      'H1,2027-06-01 10:00,1',
    );
    const counts = { rows: 4, stores: 1, added: 3, replaced: 0, unchanged: 1, future: 1 };
    expect(await sendWaits(file, 'true')).toMatchObject(counts);
    expect(await samplesOf('H1')).toEqual([]);
    expect(await sendWaits(file)).toMatchObject(counts);
    expect(await sendWaits(file)).toMatchObject({ added: 0, replaced: 0, unchanged: 4 });

    const correction = history('H1,2027-01-04T10:30+09:00,0', 'H1,2027-01-04 10:15,5');
    expect(await sendWaits(correction, 'true')).toMatchObject({ added: 1, replaced: 1 });
    expect(await samplesOf('H1')).toHaveLength(3);
    expect(await sendWaits(correction)).toMatchObject({ added: 1, replaced: 1 });
    expect(await samplesOf('H1')).toEqual([
      '2027-01-04T01:00:00 2',
      '2027-01-04T01:15:00 5',
      '2027-01-04T01:30:00 0',
      '2027-06-01T01:00:00 1',
    ]);
  });

  test('an instant is kept to the millisecond', async () => {
    const { id } = await makeStore(salon.deps, 'H6');
    const instants = ['1970-01-01T00:00:00+09:00', '2026-01-02T03:04:05.006Z', '2026-01-02T23:59:59.999Z'];
    const file = history(...instants.map((at) => `H6,${at},1`));
    await sendWaits(file);
    const found = await salon.deps.db.select().from(waitSamples).where(eq(waitSamples.storeId, id));
    expect(found.map(({ at }) => at)).toEqual(instants.map(Date.parse));
    expect((await sendWaits(file)).unchanged).toBe(3);
  });

  test("xlsx date cells are the store's wall clock to the second, on every sheet that has the header", async () => {
    await makeStore(salon.deps, 'H2');
    const dated = (time) => ['H2', { value: new Date(`2027-01-04T${time}Z`), format: 'yyyy/m/d h:mm' }, 1];
    const sheets = [
      { sheet: 'Notes', data: [['Counted at the door']] },
      { sheet: 'Morning', data: [['store', 'at', 'waiting'], dated('10:29:59.999')] },
      { sheet: 'Evening', data: [['STORE', 'AT', 'WAITING'], dated('19:00:00')] },
    ];
    await sendWaits(await xlsx(sheets));
    expect(await samplesOf('H2')).toEqual(['2027-01-04T01:30:00 1', '2027-01-04T10:00:00 1']);
    sheets[2].data.push(['H2', 'noon', 1]);
    expect((await refusalOf(sendWaits(await xlsx(sheets)))).message).toContain(
      'Sheet "Evening", row 3, column "AT"',
    );
  });

  test('the hour that shows twice keeps both of its samples, and the hour that never shows is refused', async () => {
    await makeStore(salon.deps, 'H3', { timeZone: 'America/Toronto' });
    await sendWaits(history('H3,2026-11-01 01:30,1', 'H3,2026-11-01 01:30,2'));
    expect(await samplesOf('H3')).toEqual(['2026-11-01T05:30:00 1', '2026-11-01T06:30:00 2']);
    expect((await refusalOf(sendWaits(history('H3,2026-03-08 02:30,1')))).details.reason).toBe(
      'time_skipped',
    );
  });

  test('03/04/2026 is read only when other rows prove one order', async () => {
    await makeStore(salon.deps, 'H4');
    for (const others of [[], ['H4,25/04/2026 10:00,1', 'H4,04/25/2026 10:00,1']]) {
      const { message } = await refusalOf(sendWaits(history('H4,03/04/2026 10:00,1', ...others)));
      expect(message).toContain('Row 2, column "at": "03/04/2026 10:00" is ambiguous');
    }
    await sendWaits(history('H4,03/04/2026 10:00,1', 'H4,4/25/2026 9:00 PM,2'));
    expect(await samplesOf('H4')).toEqual(['2026-03-04T01:00:00 1', '2026-04-25T12:00:00 2']);
  });

  test('a long file is all or nothing, whatever the order of its rows', async () => {
    await makeStore(salon.deps, 'H5');
    const rows = Array.from(
      { length: 12_000 },
      (_, row) => `H5,${new Date(Date.UTC(2026, 0, 1, 0, (row * 7) % 11_000)).toJSON()},${row % 999}`,
    );
    for (const [bad, cause] of [
      ['H5,2026-01-01 10:00,1000', 'column "waiting": "1000" is not a whole number'],
      ['H5,2026-01-01 10:00,1.000', 'column "waiting": "1.000" is not a whole number'],
      ['H9,2026-01-01 10:00,1', 'column "store": "H9" is not the code of any store'],
    ]) {
      expect((await refusalOf(sendWaits(history(...rows, bad)))).message).toContain(`Row 12002, ${cause}`);
    }
    expect(await samplesOf('H5')).toEqual([]);
    for (const dryRun of ['true', 'false'])
      expect(await sendWaits(history(...rows), dryRun)).toMatchObject({ added: 11_000, replaced: 1_000 });
    expect((await samplesOf('H5'))[0]).toBe(`2026-01-01T00:00:00 ${11_000 % 999}`);
  });

  test('its progress can be followed while it runs, and only then', async () => {
    await makeStore(salon.deps, 'P1');
    const rows = Array.from(
      { length: 30_000 },
      (_, row) => `P1,${new Date(Date.UTC(2025, 0, 1, 0, row)).toJSON()},1`,
    );
    const id = crypto.randomUUID();
    const share = async () => (await salon.call(getImportProgress, { params: { id } })).share;
    let running = true;
    const importing = admin(importWaits, { file: history(...rows), query: { progressId: id } }).finally(
      () => {
        running = false;
      },
    );
    const seen = new Set();
    while (running) seen.add(await share());
    await importing;
    const shares = [...seen].filter((each) => each !== null);
    expect(shares.some((each) => each > 0 && each < 1)).toBe(true);
    expect(shares).toEqual(shares.toSorted((a, b) => a - b));
    expect(await share()).toBeNull();
  });

  test('a file past a limit is refused without being read', async () => {
    const path = join(salon.location.dataDir, 'huge.csv');
    writeFileSync(path, history());
    truncateSync(path, 10_000_000_001);
    const huge = importWaitsFrom(salon.deps, { source: { path }, dryRun: true, actor: 'command line' });
    await expect(huge).rejects.toMatchObject({ code: 'too_large' });

    const workbook = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(1_000) }));
    workbook.writeUInt32LE(MAX_UNPACKED_BYTES + 1, workbook.indexOf('PK\x01\x02') + 24);
    expect(await refusalOf(sendWaits(workbook))).toMatchObject({
      code: 'too_large',
      message: expect.stringContaining('300 MB'),
    });
  });
});
