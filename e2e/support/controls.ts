import type { Locator, Page } from '@playwright/test';

export function button(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function select(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('combobox', { name, exact: true });
}
