import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const folder = join(__dirname, '../src/strings');
const entries = readdirSync(folder)
  .flatMap((file) => Object.entries(require(join(folder, file))))
  .filter(([name]) => name.endsWith('Strings'))
  .flatMap(([name, table]) => Object.entries(table).map(([key, text]) => [`${name}.${key}`, text]));

test('every string has English and Japanese, which take the same values', () => {
  expect(entries.length).toBeGreaterThan(30);
  const isWhole = ({ en, ja }) =>
    typeof en === 'string' ? en.trim() && ja.trim() : typeof ja === 'function' && en.length === ja.length;
  expect(entries.filter(([, text]) => !isWhole(text))).toEqual([]);
});
