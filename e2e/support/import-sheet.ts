import { expect } from '@playwright/test';
import type { Demo } from './demo.ts';

/** Imports rows as an admin's CSV file. The first row is the header. */
export async function importSheet(
  demo: Demo,
  adminToken: string,
  kind: 'stores' | 'waits',
  rows: readonly (string | number)[][],
): Promise<void> {
  const response = await fetch(`${demo.url}/api/v1/operator/imports/${kind}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${adminToken}` },
    body: rows.map((row) => row.join(',')).join('\n'),
  });
  expect(response.ok, await response.text()).toBe(true);
}
