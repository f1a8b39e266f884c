import { readFileSync } from 'node:fs';
import { seededRandom } from '@salon/toolkit/random';
import CRC32 from 'crc-32';
import fc from 'fast-check';
import { deflateSync, strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { decodeCard, encodeCard, MAX_FRAGMENT_LENGTH } from './card-link.ts';
import { filesOf, readExport, writeExport } from './chart-export.ts';
import { anyChart, anyRequest } from './fixtures/chart-arbitraries.ts';
import v1 from './fixtures/charts-v1.json';

const seeded = { seed: 6, numRuns: 200 };
const v1Export = new Uint8Array(readFileSync(new URL('fixtures/charts-v1.zip', import.meta.url)));

describe('a card link', () => {
  const { id, personId, title, photos, previousCutAtMs, result, createdAtMs, updatedAtMs, ...request } =
    v1.charts[0];
  const card = { ...request, customerLanguage: 'en' };

  function sealed(version, content) {
    const body = `${version}.${Buffer.from(deflateSync(strToU8(content))).toString('base64url')}`;
    return `${body}.${(CRC32.bstr(body) >>> 0).toString(16).padStart(8, '0')}`;
  }

  test('gives back the same card, in characters that a URL leaves alone', () => {
    fc.assert(
      fc.property(anyRequest, (each) => {
        const sent = { ...each, customerLanguage: 'ko' };
        const fragment = encodeCard(sent);
        expect(encodeURIComponent(fragment)).toBe(fragment);
        expect(decodeCard(fragment)).toEqual({ card: sent });
      }),
      seeded,
    );
  });

  test('leaves out photos, title, person and dates', () => {
    expect(decodeCard(encodeCard({ ...v1.charts[0], customerLanguage: 'en' }))).toEqual({ card });
  });

  test('of version 1 still opens', () => {
    expect(decodeCard(v1.link)).toEqual({ card });
  });

  test('takes the longest note that the editor does', () => {
    const random = seededRandom(1);
    const mark = () => String.fromCharCode(0x300 + random() * 0x70);
    const note = Array.from(
      { length: 200 },
      () => String.fromCharCode(0x4e00 + random() * 20_000) + Array.from({ length: 15 }, mark).join(''),
    ).join('');
    expect(decodeCard(encodeCard({ ...card, note })).card.note).toBe(note);
  });

  test('cut short or changed at any place is damaged, never another card', () => {
    for (let at = 1; at < v1.link.length; at++) {
      const changed = v1.link.slice(0, at) + (v1.link[at] === 'a' ? 'b' : 'a') + v1.link.slice(at + 1);
      expect([decodeCard(changed), decodeCard(v1.link.slice(0, at))]).toEqual([
        { problem: 'damaged' },
        { problem: 'damaged' },
      ]);
    }
  });

  test('of any other text or JSON is refused', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', minLength: 1 }), fc.json(), (text, json) => {
        expect(decodeCard(text)).toEqual({ problem: 'damaged' });
        expect(decodeCard(sealed(1, json))).toEqual({ problem: 'damaged' });
      }),
      seeded,
    );
  });

  test.each([
    ['empty', ''],
    ['tooLarge', 'A'.repeat(MAX_FRAGMENT_LENGTH + 1)],
    ['tooLarge', sealed(1, JSON.stringify({ ...card, padding: ' '.repeat(5_000_000) }))],
    ['newerVersion', sealed(2, '{}')],
    ['damaged', sealed(1, JSON.stringify({ ...card, sides: 101 }))],
    ['damaged', sealed(1, JSON.stringify({ ...card, note: 'x'.repeat(201) }))],
  ])('says %s', (problem, fragment) => {
    expect(decodeCard(fragment)).toEqual({ problem });
  });
});

describe('an export', () => {
  const whole = readExport(v1Export);

  function withContents(change) {
    const entries = unzipSync(v1Export);
    const contents = strToU8(JSON.stringify(change(JSON.parse(strFromU8(entries['charts.json'])))));
    const checksums = {
      ...JSON.parse(strFromU8(entries['checksums.json'])),
      'charts.json': CRC32.buf(contents),
    };
    return zipSync({
      ...entries,
      'charts.json': contents,
      'checksums.json': strToU8(JSON.stringify(checksums)),
    });
  }

  test('of version 1 opens whole', () => {
    expect(whole.charts).toEqual(v1.charts);
    expect(whole.family).toEqual(v1.family);
    expect(Object.fromEntries([...whole.photos].map(([name, bytes]) => [name, bytes.length]))).toEqual(
      v1.photoBytes,
    );
  });

  test('that a Mac unzipped and zipped again opens whole', () => {
    const inFolder = Object.entries(unzipSync(v1Export)).map(([path, bytes]) => [`My charts/${path}`, bytes]);
    const again = zipSync({
      ...Object.fromEntries(inFolder),
      '__MACOSX/My charts/._charts.json': Uint8Array.of(0),
    });
    expect(readExport(again)).toEqual(whole);
  });

  test('gives back the same charts, family and photos', () => {
    fc.assert(
      fc.property(fc.array(anyChart, { maxLength: 4 }), fc.uint8Array(), (charts, bytes) => {
        const photos = new Map(
          filesOf(charts)
            .slice(1)
            .map((name, index) => [name, Uint8Array.of(index, ...bytes)]),
        );
        const everything = { charts, family: v1.family, photos };
        expect(readExport(writeExport(everything))).toEqual(everything);
      }),
      { ...seeded, numRuns: 60 },
    );
  });

  test('with bytes changed or missing is refused, or opens exactly as it was', () => {
    const place = fc.nat(v1Export.length - 1);
    fc.assert(
      fc.property(
        fc.array(fc.tuple(place, fc.nat(255)), { minLength: 1, maxLength: 3 }),
        place,
        (changes, end) => {
          const bytes = v1Export.slice();
          for (const [at, value] of changes) bytes[at] = value;
          for (const read of [readExport(bytes), readExport(v1Export.subarray(0, end))]) {
            if (!('problem' in read)) expect(read).toEqual(whole);
          }
        },
      ),
      { ...seeded, numRuns: 1_000 },
    );
  });

  test.each([
    ['notAnExport', new Uint8Array()],
    ['notAnExport', strToU8('store,at,waiting')],
    ['notAnExport', zipSync({ 'xl/workbook.xml': strToU8('<a/>') })],
    ['damaged', v1Export.subarray(0, 2_000)],
    ['damaged', withContents((json) => ({ ...json, charts: [{ ...json.charts[0], dial: -1 }] }))],
    [
      'damaged',
      withContents((json) => JSON.parse(JSON.stringify(json).replace(/[\w-]+\.jpg/, '../device.db'))),
    ],
    ['newerVersion', withContents(({ format }) => ({ format, version: 2 }))],
    ['tooLarge', zipSync({ 'charts.json': [new Uint8Array(32_000_001), { level: 1 }] })],
  ])('says %s', (problem, bytes) => {
    expect(readExport(bytes)).toEqual({ problem });
  });
});
