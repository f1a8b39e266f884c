import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openDatabaseSync } from 'expo-sqlite';
import stored from './support/stored-by-0.1.0.json';

const SOURCE = join(__dirname, '../src');
const { deviceValue } = jest.requireActual('../src/data/device-value');

/** The arguments that the app now gives `deviceValue`, by name. */
const definitions = new Map();
const definers = readdirSync(SOURCE, { recursive: true })
  .map((path) => join(SOURCE, path))
  .filter((path) => /\.tsx?$/.test(path) && /= deviceValue[(<]/.test(readFileSync(path, 'utf8')));
jest.isolateModules(() => {
  jest.doMock('../src/data/device-value', () => ({
    deviceValue(...definition) {
      definitions.set(definition[0], definition);
      return deviceValue(...definition);
    },
  }));
  for (const path of definers) require(path);
});

const leaves = (value) =>
  value && typeof value === 'object' ? Object.values(value).flatMap(leaves) : value ? [value] : [];

test.each(Object.entries(stored))('"%s" as 0.1.0 stored it opens whole', async (name, value) => {
  const content = JSON.stringify([{}, { version: 1, json: JSON.stringify(value) }]);
  await openDatabaseSync('device.db').runAsync('INSERT OR REPLACE INTO stores VALUES (?, ?)', name, content);
  const opened = deviceValue(...definitions.get(name));
  await opened.loaded;
  for (const leaf of leaves(value)) expect(JSON.stringify(opened.get())).toContain(JSON.stringify(leaf));
});
