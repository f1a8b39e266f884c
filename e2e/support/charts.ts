import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { blankChart, type Chart, photoFiles, thumbnailOf } from '@salon/domain/charts/chart';
import { writeExport } from '@salon/domain/charts/chart-export';
import sharp from 'sharp';
import { button } from './controls.ts';

const PORTRAIT = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 300 400">
  <rect width="300" height="400" fill="#9fb6c4"/><rect width="60" height="60" fill="#f00"/>
  <ellipse cx="150" cy="420" rx="130" ry="110" fill="#35506b"/><ellipse cx="150" cy="170" rx="88" ry="100" fill="#2b211c"/>
  <ellipse cx="150" cy="215" rx="72" ry="88" fill="#e6bd9c"/></svg>`;

/** A drawn portrait, 3 by 4, with a red square in its top left corner. */
export function portrait(heightPx: number): ReturnType<typeof sharp> {
  return sharp(Buffer.from(PORTRAIT), { density: (72 * heightPx) / 400 });
}

export function madeUpChart(fields: Partial<Chart> = {}): Chart {
  return { ...blankChart(randomUUID(), null, 'en', Date.UTC(2027, 0, 5)), ...fields };
}

export function madeUpPhoto(mark: 'likeThis' | 'lastTime' | 'now' = 'likeThis'): Chart['photos']['front'] {
  return { file: `${randomUUID()}.jpg`, source: 'library', mark };
}

/** An export of these charts, with the portrait for each of their photos. */
async function exportOf(charts: Chart[]): Promise<Buffer> {
  const [full, small] = await Promise.all([
    portrait(1280).jpeg().toBuffer(),
    portrait(320).jpeg().toBuffer(),
  ]);
  const photos = new Map<string, Uint8Array>();
  for (const file of charts.flatMap(photoFiles)) photos.set(file, full).set(thumbnailOf(file), small);
  return Buffer.from(writeExport({ charts, family: [], photos }));
}

/** Presses a button that opens the file dialog, and chooses a file with these bytes. */
export async function chooseFile(page: Page, buttonName: string, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, buttonName).click()]);
  await chooser.setFiles({ name: 'chosen', mimeType: 'application/octet-stream', buffer });
}

/** Leaves the page on the Export and import screen. */
export async function importCharts(page: Page, charts: Chart[]): Promise<void> {
  await page.goto('/transfer');
  await chooseFile(page, 'Import', await exportOf(charts));
  await page.getByText(`Imported ${charts.length} chart`).waitFor({ timeout: 120_000 });
}

/** Every key and value in one of the app's IndexedDB stores. Bytes come as arrays of numbers. */
export function storedIn(page: Page, database: string, store: string): Promise<Record<string, unknown>> {
  return page.evaluate(
    ([databaseName, storeName]) =>
      new Promise<Record<string, unknown>>((resolve) => {
        const opening = indexedDB.open(databaseName);
        // The app creates a database at its first use, and would find one made here empty.
        opening.onupgradeneeded = () => opening.transaction?.abort();
        opening.onerror = () => resolve({});
        opening.onsuccess = () => {
          const objects = opening.result.transaction(storeName).objectStore(storeName);
          const [keys, values] = [objects.getAllKeys(), objects.getAll()];
          values.onsuccess = () => {
            const plain = values.result.map((value) => (value instanceof Uint8Array ? [...value] : value));
            resolve(Object.fromEntries(keys.result.map((key, index) => [key, plain[index]])));
          };
        };
      }),
    [database, store] as const,
  );
}
