import type { LucideIcon } from 'lucide-react';
import * as icons from 'lucide-react';
import type { ComponentType } from 'react';
import type { menuStrings } from './strings/menu.ts';

export interface OperatorPage {
  /** Below `/console/`, with `:name` for a parameter. */
  path: string;
  load: () => Promise<{ default: ComponentType }>;
  adminOnly?: true;
  /** Left out for a page that is reached from another. */
  menu?: [label: keyof typeof menuStrings, icon: LucideIcon];
}

/**
 * Each group is one line of the menu, named for the first of its pages that is the operator's. The others are tabs
 * above it. An operator starts on the first page of all.
 */
// biome-ignore format: one line a page
export const PAGE_GROUPS: OperatorPage[][] = [
  [
    { path: 'today', menu: ['today', icons.Sun], load: () => import('./features/today/TodayPage.tsx') },
  ], [
    { path: 'live-wait', menu: ['liveWait', icons.Timer], load: () => import('./features/live-wait/LiveWaitPage.tsx') },
  ], [
    { path: 'messages', menu: ['messages', icons.Mail], load: () => import('./features/messages/MessagesPage.tsx') },
  ], [
    { path: 'notices', menu: ['notices', icons.Megaphone], load: () => import('./features/notices/NoticesPage.tsx') },
    { path: 'special-hours', menu: ['specialHours', icons.CalendarOff], load: () => import('./features/stores/SpecialHoursPage.tsx') },
  ], [
    { path: 'stores', menu: ['stores', icons.Store], adminOnly: true, load: () => import('./features/stores/StoresPage.tsx') },
    { path: 'prices', menu: ['prices', icons.Tag], adminOnly: true, load: () => import('./features/chain/PricesPage.tsx') },
  ], [
    { path: 'devices', menu: ['devices', icons.Tablet], load: () => import('./features/devices/DevicesPage.tsx') },
    { path: 'devices/:code', load: () => import('./features/devices/StoreDevicesPage.tsx') },
  ], [
    { path: 'reports', menu: ['reports', icons.ChartColumn], load: () => import('./features/reports/ReportsPage.tsx') },
    { path: 'staffing', menu: ['staffing', icons.UsersRound], load: () => import('./features/staffing/StaffingPage.tsx') },
    { path: 'busy-hours', menu: ['busyHours', icons.CalendarClock], load: () => import('./features/busy-hours/BusyHoursPage.tsx') },
  ], [
    { path: 'surveys', menu: ['surveys', icons.ChartLine], load: () => import('./features/surveys/SurveysPage.tsx') },
    { path: 'surveys/:code', load: () => import('./features/surveys/StoreSurveysPage.tsx') },
  ], [
    { path: 'draws', menu: ['draws', icons.Gift], adminOnly: true, load: () => import('./features/draws/DrawsPage.tsx') },
    { path: 'vouchers', menu: ['vouchers', icons.TicketCheck], load: () => import('./features/vouchers/VouchersPage.tsx') },
  ], [
    { path: 'chain', menu: ['chain', icons.Settings], adminOnly: true, load: () => import('./features/chain/ChainPage.tsx') },
    { path: 'legal', menu: ['legal', icons.Scale], adminOnly: true, load: () => import('./features/chain/LegalPage.tsx') },
    { path: 'cut-models', menu: ['cutModels', icons.Scissors], adminOnly: true, load: () => import('./features/cut-models/CutModelsPage.tsx') },
  ], [
    { path: 'operators', menu: ['operators', icons.Users], adminOnly: true, load: () => import('./features/operators/OperatorsPage.tsx') },
    { path: 'audit', menu: ['audit', icons.ScrollText], adminOnly: true, load: () => import('./features/audit/AuditPage.tsx') },
  ],
];

export const OPERATOR_PAGES: OperatorPage[] = PAGE_GROUPS.flat();
