import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const folder = join(__dirname, '../src/strings');
const entries = readdirSync(folder)
  .flatMap((file) => Object.values(require(join(folder, file))))
  .filter((exported) => exported?.namespace)
  .flatMap(({ namespace, table }) =>
    Object.entries(table).map(([key, text]) => [`${namespace}.${key}`, text]),
  );

const wordings = (text) => (typeof text === 'string' ? [text] : [text?.one, text?.other]);
const blanks = (text) =>
  [
    ...new Set(
      wordings(text)
        .join()
        .match(/{{\w+}}/g),
    ),
  ]
    .sort()
    .join();

test('every string has English and Japanese, with the same blanks to fill', () => {
  expect(entries.length).toBeGreaterThan(30);
  const lacking = entries.filter(
    ([, { en, ja }]) => ![...wordings(en), ja].every((text) => text?.trim()) || blanks(en) !== blanks(ja),
  );
  expect(lacking).toEqual([]);
});

test('no two strings share a name', () => {
  const names = entries.map(([name]) => name);
  expect(names.filter((name, at) => names.indexOf(name) !== at)).toEqual([]);
});
