import type { Page } from '@playwright/test';

/** With no style for its streets, the Map tab opens on the list until the map has been chosen once. */
export async function openMap(page: Page): Promise<void> {
  await page.goto('/map');
  await page.getByRole('button', { name: /^(Show map|地図を表示)$/ }).click();
}
