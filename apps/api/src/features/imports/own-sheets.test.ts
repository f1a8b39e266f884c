import { DAY_COLUMNS } from '@salon/contract/import-columns';
import { importStores, importWaits } from '@salon/contract/imports';
import { editStore, exportStoresCsv, exportStoresXlsx, getStoreRecord } from '@salon/contract/store-records';
import { listStores } from '@salon/contract/stores';
import { formatDayHours } from '@salon/domain/stores/hours-text';
import { desc, eq } from 'drizzle-orm';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { salonForFile } from '../../testing/salon.ts';
import { signInAdmin } from '../../testing/sign-in.ts';
import { makeStore } from '../../testing/stores.ts';
import { auditLog } from '../audit/schema.ts';
import { waitSamples } from '../waits/schema.ts';

const salon = await salonForFile();
const admin = (await signInAdmin(salon)).call;
const sender =
  (endpoint) =>
  (file, { columns, ...query } = {}) =>
    admin(endpoint, { file, query: { ...query, columns: JSON.stringify(columns) } }).catch((error) => error);
const [sendStores, sendWaits] = [sender(importStores), sender(importWaits)];
const preview = (file, query) => sendStores(file, { dryRun: 'true', ...query });
const record = (code) => admin(getStoreRecord, { params: { code } });
const weekOf = ({ hours }) => hours.weekly.map(formatDayHours);
const lines = (...rows) => rows.join('\n');

describe('a list as a chain keeps it', () => {
  test("Google's sheet goes in whole, and its stores stay hidden until they have a position", async () => {
    const long = 'north-east-region-central-station-concourse-0001';
    const file = lines(
      'Status,Store code,Business name,Address line 1,Address line 2,Address line 3,Sub-locality,Locality,Country / Region,Postal code,Latitude,Longitude,Primary phone,Website,Sunday hours',
      'Published,LON-001,Quick Cut,Unit 4,,9 High Street,Soho,London,GB,W1 1AA,,,+44 20 7946 0000,www.example.com/soho,10:00AM-04:00PM',
      `Published,${long},Concourse,1 Station Road,,,,Leeds,GB,LS1 1AA,0,0,,,X`,
    );
    const report = await sendStores(file);
    expect(report).toMatchObject({ added: 2, unplaced: 2, ignoredColumns: ['Status', 'Country / Region'] });
    expect(report.codes).toEqual([
      { inFile: 'LON-001', code: 'LON001' },
      { inFile: long, code: expect.stringMatching(/^NORTHEASTREGIONCENTRALST[\dA-F]{8}$/) },
    ]);
    expect(await record('LON001')).toMatchObject({
      addressLine2: '9 High Street, Soho',
      phone: '+44 20 7946 0000',
      website: 'https://www.example.com/soho',
      lat: null,
    });
    expect((await salon.call(listStores)).stores).toEqual([]);

    await sendStores('code,lat,lng\nlon-001,51.5,-0.13');
    expect(await sendStores(file)).toMatchObject({ unchanged: 2, unplaced: 1 });
    expect((await salon.call(listStores)).stores).toMatchObject([{ code: 'LON001', lat: 51.5 }]);
    expect(await sendWaits(`store,at,waiting\n${long},2026-12-08 10:30,1`)).toMatchObject({ added: 1 });
  });

  test('Japanese names for columns, a week in one cell, a closed day and a last admission', async () => {
    const file = lines(
      '店舗一覧',
      '店番,店舗名,〒,所在地,営業時間,定休日,最終受付,席数',
      'J1,北口店,100-0001,見本町1-2,平日 10時～20時 / 土日祝 9時～19時,毎週火曜日,閉店15分前,3',
    );
    expect(await sendStores(file)).toMatchObject({ added: 1, ignoredColumns: [] });
    const [weekday, weekend] = ['10:00-20:00 (19:45)', '09:00-19:00 (18:45)'];
    expect(weekOf(await record('J1'))).toEqual([weekday, 'X', weekday, weekday, weekday, weekend, weekend]);
  });

  test('columns that we do not know are shown with samples, and read once they are named', async () => {
    const file = 'Filiale;Bezeichnung;Straße;Name\nF1;Mitte;Weg 1;Frau Beispiel\nF2;Nord;Weg 2;Herr Muster';
    const { details } = await preview(file);
    expect(details).toMatchObject({ reason: 'columns_missing', column: '"Store code"' });
    expect(details.columns[0]).toEqual({ name: 'Filiale', samples: ['F1', 'F2'], ours: null });
    const columns = { code: 'filiale', 'Business name': 'Bezeichnung', address: 'Straße' };
    expect(await preview(file, { columns })).toMatchObject({
      changes: [{ name: 'Mitte' }, { name: 'Nord' }],
      ignoredColumns: ['Name'],
    });
    expect((await preview(file, { columns: { ...columns, Seats: 'Stühle' } })).details.reason).toBe(
      'column_unknown',
    );
    expect((await preview(file, { columns: { colour: 'Name' } })).message).toContain(
      'We have no column "colour"',
    );
  });

  test('codes and the columns to change are enough; a short row and lost zeros change nothing else', async () => {
    await makeStore(salon.deps, '007', { postalCode: '0800', locality: 'Darwin' });
    const { changes, codes } = await sendStores('store_number,zip_code,chairs,city\n7,800,5');
    expect(changes).toMatchObject([
      { code: '007', columns: ['Seats'], before: { seats: 3 }, after: { seats: 5 } },
    ]);
    expect(codes).toEqual([{ inFile: '7', code: '007' }]);
    const [entry] = await salon.deps.db.select().from(auditLog).orderBy(desc(auditLog.id)).limit(1);
    expect(entry).toMatchObject({
      storeCodes: ['007'],
      changes: [{ field: '007.seats', from: '3', to: '5' }],
    });
    await makeStore(salon.deps, '07');
    expect((await preview('code,seats\n7,1')).details.reason).toBe('code_ambiguous');
  });

  test('an older export applies what was edited in it, and undoes nothing that has changed since', async () => {
    await makeStore(salon.deps, 'OLD');
    const text = await (await admin(exportStoresCsv)).text();
    const workbook = await (await admin(exportStoresXlsx)).arrayBuffer();
    await admin(editStore, { params: { code: 'OLD' }, body: { version: 1, active: false } });
    const kept = [{ code: 'OLD', column: 'Shown in app', inFile: 'yes', stored: 'no' }];
    expect(await sendStores(workbook)).toMatchObject({ updated: 0, kept });
    for (const name of ['Renamed', 'Renamed again']) {
      expect(await sendStores(text.replace('Store OLD', name))).toMatchObject({ updated: 1, kept });
      expect(await record('OLD')).toMatchObject({ name, active: false });
    }
    await sendStores(text, { columns: { 'Export check': '' } });
    expect(await record('OLD')).toMatchObject({ name: 'Store OLD', active: true });
  });

  test('an export from before there were checks brings no deactivated store back', async () => {
    await makeStore(salon.deps, 'GONE');
    await admin(editStore, { params: { code: 'GONE' }, body: { version: 1, active: false } });
    const file = lines(
      `Store code,Business name,Address line 1,Address line 2,Locality,Administrative area,Postal code,Latitude,Longitude,${DAY_COLUMNS},Special hours,Time zone,Seats,Shown in app`,
      'GONE,Edited,1 Road,,,,,35,139,,,,,,,,,Asia/Tokyo,,yes',
    );
    expect((await sendStores(file)).kept).toEqual([
      { code: 'GONE', column: 'Shown in app', inFile: 'yes', stored: 'no' },
    ]);
    expect(await record('GONE')).toMatchObject({ name: 'Edited', active: false });
    const reactivates = { changes: [{ columns: ['Shown in app'] }], kept: [] };
    expect(await preview(file, { columns: { 'Export check': '' } })).toMatchObject(reactivates);
    expect(await preview('code,Shown in app\nGONE,yes')).toMatchObject(reactivates);
  });

  test('a zone named by its winter time is refused, since it would be an hour off all summer', async () => {
    const { details } = await preview('code,name,address,tz\nNY1,Midtown,1 Avenue,EST');
    expect(details).toMatchObject({ reason: 'time_zone_invalid', value: 'EST' });
  });

  test('a refusal lists every bad row by cause, and the others can be stored without them', async () => {
    const hours = ['10-10', '9am-5pm', '1:00-6:00', '9-5', 'ask', '9-5'];
    const file = lines(
      'code,name,address,Monday',
      ...hours.map((text, row) => `R${row},Name,"1 Road,\nTown",${text}`),
    );
    const { message, details } = await sendStores(file);
    expect(message.split('\n')).toEqual([
      expect.stringMatching(/^Row 2, column "Monday": "10-10" is ambiguous.* Likewise rows 4-5, 7\.$/),
      expect.stringMatching(/^Row 6, column "Monday": "ask" is not opening hours/),
    ]);
    expect(await sendStores(file, { skipBadRows: 'true' })).toMatchObject({
      added: 1,
      badRowCount: 5,
      badRows: details.badRows,
    });
  });

  test.each([
    ['ｻﾛﾝ ｼﾌﾞﾔ', 'Shift_JIS'],
    ['上野駅前店', 'EUC-JP'],
    ['高雄中山店', 'Big5'],
    ['강남역점', 'EUC-KR'],
    ['Салон Центр', 'Windows-1251'],
    ['Fryzjer Białołęka', 'Windows-1250'],
    ['Plzeň', 'Windows-1250'],
    ['Kadeřnictví Děčín', 'Windows-1250'],
    ['Győr', 'Windows-1250'],
    ['Kadıköy', 'Windows-1254'],
    ['Rīga', 'Windows-1257'],
    ['Przemęt', 'Windows-1250'],
    ['Zárate', 'cp850'],
    ['ASUNCIÓN', 'Macintosh'],
    ['Forlì', 'Windows-1252'],
    ['Logroño', 'Macintosh'],
    ['Große Straße', 'cp850'],
    // These bytes are valid UTF-8 too.
    ['百村', 'EUC-JP'],
    ['足立', 'EUC-JP'],
    ['ﾋｺﾈｼ', 'Shift_JIS'],
    ['螢川町', 'Shift_JIS'],
    ['楼', 'GBK'],
  ])('%s in %s is right or refused, and right once the encoding is named', async (name, encoding) => {
    const file = iconv.encode(`code,name,address\nE1,${name},1 Road`, encoding);
    const guessed = await preview(file);
    expect([name, 'text_damaged', 'text_doubtful']).toContain(
      guessed.changes?.[0].name ?? guessed.details.reason,
    );
    expect(await preview(file, { encoding })).toMatchObject({ encoding, changes: [{ name }] });
  });

  test("a Western list goes in as Excel saves it, and is never taken for another region's or for Japanese", async () => {
    const sheet = (names) =>
      iconv.encode(lines('code,name,address', ...names.map((name, at) => `W${at},${name},1 Road`)), '1252');
    const read = async (names) => {
      const { changes, details } = await preview(sheet(names));
      return changes?.map(({ name }) => name) ?? details.reason;
    };
    const names = ['Crème', 'São Paulo', 'Peluquería Muñoz', 'Tromsø', 'Große Straße', 'Malmö Å'];
    expect(await read(names)).toEqual(names);
    const french = 'Pont-Hébert Plédéliac Garéoult Sartène Homécourt Pérignac Trémentines'.split(' ');
    expect([french, 'text_doubtful']).toContainEqual(await read(french));
  });

  test('skipping the bad rows of a misread file keeps only names that every encoding reads alike', async () => {
    const rows = ['code,name,address', 'K1,Plzeň,1 Road', 'K2,Křtiny Café,1 Road', 'K3,Praha,1 Road'];
    const report = await preview(iconv.encode(lines(...rows), 'Windows-1250'), { skipBadRows: true });
    expect(report).toMatchObject({ badRowCount: 2, changes: [{ name: 'Praha' }] });
  });

  test('the day may be given as an opening and a closing column', async () => {
    const header = '店番,店名,住所,開店時間,閉店時間,定休日,土曜';
    await sendStores(lines(header, 'P1,北口店,見本町1,10:00,20:00,月曜,9:00-18:00', 'P2,南口店,見本町2,,,,'));
    expect(weekOf(await record('P1'))).toEqual([
      'X',
      ...Array(4).fill('10:00-20:00'),
      '09:00-18:00',
      '10:00-20:00',
    ]);
    expect(weekOf(await record('P2'))).toEqual(Array(7).fill(''));
    expect((await sendStores('code,closes\nP1,19:00')).details).toMatchObject({ reason: 'hours_invalid' });
  });
});

/** Each sheet is its name, its XML, and its state. A cell's style is an index into `formats`. */
function workbook(sheets, strings = '') {
  const formats = ['General', '000', '0.0', 'd/m/yy', 'h:mm AM/PM', '0&quot;人&quot;'];
  const parts = {
    'xl/workbook.xml': `<workbook><sheets>${sheets.map(([name, , state = 'visible'], id) => `<sheet name="${name}" state="${state}" r:id="${id}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${[...sheets.keys(), 'styles', 'sharedStrings'].map((id) => `<Relationship Id="${id}" Type="a/${id}" Target="${id}.xml"/>`).join('')}</Relationships>`,
    'xl/styles.xml': `<styleSheet><numFmts>${formats.map((code, id) => `<numFmt numFmtId="${200 + id}" formatCode="${code}"/>`).join('')}</numFmts><cellXfs>${formats.map((_, id) => `<xf numFmtId="${200 + id}"/>`).join('')}</cellXfs></styleSheet>`,
    'xl/sharedStrings.xml': `<sst>${strings}</sst>`,
    ...Object.fromEntries(sheets.map(([, xml], id) => [`xl/${id}.xml`, `<worksheet>${xml}</worksheet>`])),
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, Buffer.from(xml)])));
}
const cell = (text) => (text.startsWith('<') ? text : `<c t="inlineStr"><is><t>${text}</t></is></c>`);
const rows = (...all) => all.map((row) => `<row>${row.split('|').map(cell).join('')}</row>`).join('');
const number = (value, style = 0) => `<c s="${style}"><v>${value}</v></c>`;

describe('a workbook', () => {
  test('is read as its cells show: formats, merged cells and text without its reading aid', async () => {
    const sheet = rows(
      'Our stores',
      'code|name|address|lat|lon|Mon|Tue|Wed',
      `${number(42, 1)}|<c t="s"><v>0</v></c>|Road|${number(35.6581, 2)}|${number('139.69999999999999')}|10:00-20:00||X`,
    );
    const merges = '<mergeCells><mergeCell ref="A1:H1"/><mergeCell ref="F3:G3"/></mergeCells>';
    const strings = '<si><r><t>渋谷</t></r><r><t>店</t></r><rPh><t>シブヤ</t></rPh></si>';
    const [{ code, after }] = (await preview(workbook([['Stores', sheet + merges]], strings))).changes;
    expect([code, after.name, after.lat, after.lon]).toEqual(['042', '渋谷店', 35.6581, 139.7]);
    expect(weekOf(after).slice(0, 3)).toEqual(['10:00-20:00', '10:00-20:00', 'X']);
  });

  test('names the sheets that it ignores, and is refused for one whose header is just off', async () => {
    const sheets = [
      ['East', rows('code|name|address', 'W1|East|Road')],
      ['Old', rows('code|name|address', 'W2|Gone|Road'), 'hidden'],
      ['Notes', rows('Updated monthly')],
      ['West', rows('Shop No.|Shop name|Street', 'W3|West|Road')],
    ];
    expect(await preview(workbook(sheets))).toMatchObject({
      changes: [{ code: 'W1' }, { code: 'W3' }],
      ignoredSheets: [
        { name: 'Old', reason: 'hidden' },
        { name: 'Notes', reason: 'no_header' },
      ],
    });
    const withNorth = workbook([...sheets, ['North', rows('Ref|name|address', 'W4|North|Road')]]);
    expect((await preview(withNorth)).message).toContain('Sheet "North", row 1 should be the header');
    expect((await preview(withNorth, { columns: { code: 'Ref' } })).added).toBe(3);
  });

  test.each([
    ['a far cell', '<row><c r="XFD1"><v>1</v></c></row>', 'too_large'],
    ['a vast merge', '<mergeCell ref="A1:XFD1048576"/>', 'too_large'],
    ['an endless cell', rows('x'.repeat(1_100_000)), 'too_large'],
    ['deep nesting', '<a>'.repeat(1_000), 'import_invalid'],
    ['a row past the last', '<row r="999999999"/>', 'import_invalid'],
  ])('with %s is refused', async (_, xml, code) => {
    expect((await preview(workbook([['Stores', xml]]))).code).toBe(code);
  });
});

describe('a log as a store keeps it', () => {
  test('with no store column, and its date and time apart', async () => {
    const { id } = await makeStore(salon.deps, 'LOG');
    const at = (hour, count) => `${number(46_364, 3)}|${number(hour / 24, 4)}|${number(count, 5)}`;
    const file = workbook([['Log', rows('日付|時刻|待ち人数', at(10, 1), at(13.5, 2))]]);
    expect((await sendWaits(file)).details.column).toBe('"store"');
    expect((await sendWaits(file, { store: 'NONE' })).details.reason).toBe('store_unknown');
    expect(await sendWaits(file, { store: 'log' })).toMatchObject({ added: 2 });
    expect(await salon.deps.db.select().from(waitSamples).where(eq(waitSamples.storeId, id))).toMatchObject([
      { at: Date.parse('2026-12-08T10:00+09:00'), waiting: 1 },
      { at: Date.parse('2026-12-08T13:30+09:00'), waiting: 2 },
    ]);
    const csv = 'Store,Date,Time,Count\nLOG,12/8/2026,1:30 PM,2\nLOG,12/13/2026 00:00,9:00,4';
    expect(await sendWaits(csv)).toMatchObject({ unchanged: 1, lastAt: '2026-12-13T00:00:00.000Z' });
    const midnights = lines(
      'store,date,time,count',
      'LOG,2026-12-08T00:00:00.000Z,10:00,1人',
      'LOG,8 Dec 2026 12:00:00 AM,13:30,2',
      'LOG,2026-12-08 00:00:00,,3',
    );
    expect(await sendWaits(midnights, { skipBadRows: 'true' })).toMatchObject({
      unchanged: 2,
      badRows: [{ row: 4, reason: 'time_missing' }],
    });
  });

  test('each bad row gets its true cause', async () => {
    const dateOnly = workbook([['Log', rows('store|at|waiting', `LOG|${number(46_364, 3)}|1`)]]);
    expect((await sendWaits(dateOnly)).details.reason).toBe('time_missing');
    const file = lines(
      'store,timestamp,count',
      'LOG,46364.5,1',
      'LOG,2026-12-09 10:00,#N/A',
      'LOG,2026-12-09 11:00,1',
      ',合計,2',
      'LOG,2026-12-09 10:00-10:30,1',
    );
    const { added, badRows } = await sendWaits(file, { skipBadRows: 'true' });
    expect([added, ...badRows.map(({ reason }) => reason)]).toEqual([
      1,
      'date_serial',
      'error_cell',
      'total_row',
      'date_invalid',
    ]);
  });
});
