import { expect, test } from 'vitest';
import { counted, defineStrings, stringsIn } from './strings.ts';

const table = defineStrings({
  close: { en: 'Close', ja: '閉じる' },
  stores: { en: (count) => counted(count, 'store'), ja: (count) => `${count}店` },
});

test('a table gives its texts in the language asked for, as the same object each time', () => {
  expect([stringsIn(table, 'ja').close, stringsIn(table, 'ja').stores(2)]).toEqual(['閉じる', '2店']);
  expect([1, 1200].map((count) => stringsIn(table, 'en').stores(count))).toEqual(['1 store', '1,200 stores']);
  expect(stringsIn(table, 'en')).toBe(stringsIn(table, 'en'));
});
