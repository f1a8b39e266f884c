import type { LucideIcon } from 'lucide-react';
import * as icons from 'lucide-react';
import type { ComponentType } from 'react';
import type { menuStrings } from './strings/menu.ts';

export interface PageRoute {
  /** Below `/console/`, with `:name` for a parameter. */
  path: string;
  load: () => Promise<{ default: ComponentType }>;
}

export interface OperatorPage extends PageRoute {
  adminOnly?: true;
  menu?: [label: keyof typeof menuStrings, icon: LucideIcon];
}

/** Pages inside the signed-in frame, in the menu's order. An operator starts on the first that is theirs. */
// biome-ignore format: one line a page
export const OPERATOR_PAGES: OperatorPage[] = [
  // stores

  { path: 'devices', menu: ['devices', icons.Tablet], load: () => import('./features/devices/DevicesPage.tsx') },
  { path: 'devices/:code', load: () => import('./features/devices/StoreDevicesPage.tsx') },
  { path: 'promises', menu: ['promises', icons.Target], load: () => import('./features/promises/PromisesPage.tsx') },

  { path: 'draws', menu: ['draws', icons.Gift], adminOnly: true, load: () => import('./features/draws/DrawsPage.tsx') },
  { path: 'vouchers', menu: ['vouchers', icons.TicketCheck], load: () => import('./features/vouchers/VouchersPage.tsx') },

  { path: 'operators', menu: ['operators', icons.Users], adminOnly: true, load: () => import('./features/operators/OperatorsPage.tsx') },
];

/** Pages with no frame and no operator's sign-in. */
// biome-ignore format: one line a page
export const STANDALONE_PAGES: PageRoute[] = [
];
