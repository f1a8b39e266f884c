import { expect, test } from 'vitest';
import { matching } from './search.ts';

const NAMES = ['S01 Ueno East', 'S02 ＪＲ Ueno', 'S03 アキバ'];

test.for([
  [' ', NAMES],
  ['east UENO', ['S01 Ueno East']],
  ['jr', ['S02 ＪＲ Ueno']],
  ['ｓ０２', ['S02 ＪＲ Ueno']],
  ['あきば', ['S03 アキバ']],
  ['ueno west', []],
])('a search for "%s" finds %j', ([query, found]) => {
  expect(matching(NAMES, query, String)).toEqual(found);
});
