import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatBarcode, parseBarcode, ticketUrl } from './barcode.ts';

const seeded = { seed: 3, numRuns: 500 };
const storeCode = fc.stringMatching(/^[A-Z0-9]{1,32}$/);
const date = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2099-12-31'), noInvalidDate: true })
  .map((day) => day.toISOString().slice(0, 10));
const barcode = fc.tuple(storeCode, date, fc.nat()).map((parts) => formatBarcode(...parts));
const fullWidth = (text: string) => text.replace(/./g, (c) => String.fromCharCode(c.charCodeAt(0) + 0xfee0));

test.each([
  'S01-20270105-7',
  'S01-20270105-007',
  ' s01-20270105-7\n',
  'Ｓ０１－２０２７０１０５－７',
  'S01ー20270105−7',
  'https://cuts.example/t/S01-20270105-07',
  'http://127.0.0.1:8080/salon/t/s01-20270105-7/?from=kiosk#top',
])('%j is ticket 7', (input) => {
  expect(parseBarcode(input)).toEqual({
    text: 'S01-20270105-7',
    storeCode: 'S01',
    date: '2027-01-05',
    number: '7',
  });
});

test.each([
  '',
  'S01-20270230-1',
  'S01-2027015-1',
  'S01-20270105-',
  'S01-20270105-7A',
  'S01-20270105-7-1',
  'S 1-20270105-7',
  'S01-20270105-7\0',
  `${'S'.repeat(33)}-20270105-7`,
  'https://cuts.example/S01-20270105-7',
  'https://cuts.example/?next=/t/S01-20270105-7',
])('%j is not a barcode', (input) => {
  expect(parseBarcode(input)).toBeNull();
});

test('a number of zeros is ticket 0, and long numbers keep every digit', () => {
  expect(parseBarcode('S01-20270105-000')?.number).toBe('0');
  expect(parseBarcode('S01-20270105-90071992547409931')?.number).toBe('90071992547409931');
});

test('every spelling of a barcode is the same ticket', () => {
  fc.assert(
    fc.property(barcode, fc.nat(8), (text, zeros) => {
      const padded = text.replace(/\d+$/, (digits) => '0'.repeat(zeros) + digits);
      for (const spelling of [
        padded,
        text.toLowerCase(),
        fullWidth(text),
        ticketUrl('https://a.example/', text),
      ])
        expect(parseBarcode(spelling)?.text).toBe(text);
    }),
    seeded,
  );
});

test('a damaged barcode is refused, or read as one that reads back as itself', () => {
  const noise = fc.string({ unit: 'binary', maxLength: 3 });
  fc.assert(
    fc.property(barcode, fc.nat(60), fc.nat(2), noise, (text, at, cut, inserted) => {
      const read = parseBarcode(text.slice(0, at) + inserted + text.slice(at + cut));
      if (!read) return;
      expect(read.text).toMatch(/^[A-Z0-9]{1,32}-\d{8}-(0|[1-9]\d*)$/);
      expect(parseBarcode(read.text)).toEqual(read);
    }),
    { ...seeded, numRuns: 3_000 },
  );
});
