import { expect, test } from 'vitest';
import { stationName } from './station-name.ts';

test.each([
  ['Shibuya', 'Shibuya'],
  [' Shibuya   Station ', 'Shibuya'],
  ['shibuya sta.', 'shibuya'],
  ['Ｓｈｉｂｕｙａ　ＳＴＮ', 'Shibuya'],
  ['Shibuya-eki', 'Shibuya'],
  ['渋谷駅', '渋谷'],
  ['渋谷　駅', '渋谷'],
  ['駅前', '駅前'],
  ['駅', '駅'],
  ['Station', 'Station'],
  ['Augusta', 'Augusta'],
  ['Shimonoseki', 'Shimonoseki'],
])('%j names %j', (text, name) => {
  expect(stationName(text)).toBe(name);
});
