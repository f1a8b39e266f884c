import { expect, test } from 'vitest';

const tables = Object.values(
  import.meta.glob(['./*.ts', '!./*.test.ts', '!./language.ts', '!./format.ts', '!./chain-name.ts'], {
    eager: true,
  }),
)
  .flatMap((file) => Object.entries(file))
  .filter(([name]) => name.endsWith('Strings'));

test.each(tables)('%s has every text in English and Japanese', (_, table) => {
  for (const [key, { en, ja }] of Object.entries(table)) {
    expect(typeof ja, key).toBe(typeof en);
    expect(en, key).toBeTruthy();
    expect(ja, key).toBeTruthy();
    if (typeof en === 'string' && en.includes(' ')) expect(ja, key).not.toBe(en);
  }
});
