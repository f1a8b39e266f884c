import { Tabs } from '@mantine/core';
import type { ReactNode } from 'react';
import { useLocation, useNavigate } from 'react-router';
import type { MenuLine } from './menu.ts';

/** The current page, below a tab for each page that shares its line of the menu. */
export function PageTabs({ line, children }: { line?: MenuLine; children: ReactNode }): ReactNode {
  const { pathname } = useLocation();
  const navigate = useNavigate();
  const pages = line ? [line.first, ...line.others] : [];
  const current = pages.find(({ to }) => `${pathname}/`.startsWith(`${to}/`));
  if (pages.length < 2 || !current) return children;
  return (
    <Tabs value={current.to} onChange={(to) => to && navigate(to)} maw={1200} mx="auto">
      <Tabs.List mb="md">
        {pages.map(({ to, label, load }) => (
          <Tabs.Tab key={to} value={to} onPointerEnter={load}>
            {label}
          </Tabs.Tab>
        ))}
      </Tabs.List>
      <Tabs.Panel value={current.to}>{children}</Tabs.Panel>
    </Tabs>
  );
}
