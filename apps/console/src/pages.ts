import type { LucideIcon } from 'lucide-react';
import * as icons from 'lucide-react';
import type { ComponentType } from 'react';
import type { menuStrings } from './strings/menu.ts';

export interface OperatorPage {
  /** Below `/console/`, with `:name` for a parameter. */
  path: string;
  load: () => Promise<{ default: ComponentType }>;
  adminOnly?: true;
  menu?: [label: keyof typeof menuStrings, icon: LucideIcon];
}

/** In the menu's order. An operator starts on the first that is theirs. */
// biome-ignore format: one line a page
export const OPERATOR_PAGES: OperatorPage[] = [
  { path: 'live-wait', menu: ['liveWait', icons.Timer], load: () => import('./features/live-wait/LiveWaitPage.tsx') },
  { path: 'stores', menu: ['stores', icons.Store], adminOnly: true, load: () => import('./features/stores/StoresPage.tsx') },

  { path: 'devices', menu: ['devices', icons.Tablet], load: () => import('./features/devices/DevicesPage.tsx') },
  { path: 'devices/:code', load: () => import('./features/devices/StoreDevicesPage.tsx') },
  { path: 'promises', menu: ['promises', icons.Target], load: () => import('./features/promises/PromisesPage.tsx') },

  { path: 'draws', menu: ['draws', icons.Gift], adminOnly: true, load: () => import('./features/draws/DrawsPage.tsx') },
  { path: 'vouchers', menu: ['vouchers', icons.TicketCheck], load: () => import('./features/vouchers/VouchersPage.tsx') },

  { path: 'surveys', menu: ['surveys', icons.ChartLine], load: () => import('./features/surveys/SurveysPage.tsx') },
  { path: 'surveys/:code', load: () => import('./features/surveys/StoreSurveysPage.tsx') },
  { path: 'busy-hours', menu: ['busyHours', icons.CalendarClock], load: () => import('./features/busy-hours/BusyHoursPage.tsx') },
  { path: 'cut-models', menu: ['cutModels', icons.Scissors], adminOnly: true, load: () => import('./features/cut-models/CutModelsPage.tsx') },
  { path: 'operators', menu: ['operators', icons.Users], adminOnly: true, load: () => import('./features/operators/OperatorsPage.tsx') },
  { path: 'audit', menu: ['audit', icons.ScrollText], adminOnly: true, load: () => import('./features/audit/AuditPage.tsx') },
];
