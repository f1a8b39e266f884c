import type { LucideIcon } from 'lucide-react';
import { useMatches } from 'react-router';
import { useOperator } from '../../data/session.ts';
import { type OperatorPage, PAGE_GROUPS } from '../../pages.ts';
import { useStrings } from '../../strings/language.ts';
import { menuStrings } from '../../strings/menu.ts';

export interface PageLink {
  to: string;
  label: string;
  Icon: LucideIcon;
  load: OperatorPage['load'];
}

export interface MenuLine {
  first: PageLink;
  others: PageLink[];
  isCurrent: boolean;
}

/** The menu as this operator sees it, and whether the current page is for them. */
export function useMenu(): { lines: MenuLine[]; mayOpen: boolean } {
  const labels = useStrings(menuStrings);
  const { role } = useOperator();
  const current = useMatches().at(-1)?.handle as OperatorPage | undefined;
  const allowed = (page?: OperatorPage): boolean => role === 'admin' || !page?.adminOnly;
  const lines = PAGE_GROUPS.flatMap((group) => {
    const [first, ...others] = group
      .filter(allowed)
      .flatMap(({ path, menu, load }) =>
        menu ? [{ to: `/${path}`, label: labels[menu[0]], Icon: menu[1], load }] : [],
      );
    return first ? [{ first, others, isCurrent: group.some((page) => page === current) }] : [];
  });
  return { lines, mayOpen: allowed(current) };
}
