import { AppShell, Burger, Group, NavLink, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Navigate, Outlet, NavLink as RouterLink, useMatch, useMatches } from 'react-router';
import { useOperator } from '../../data/session.ts';
import { OPERATOR_PAGES, type OperatorPage } from '../../pages.ts';
import { frameStrings } from '../../strings/frame.ts';
import { useStrings } from '../../strings/language.ts';
import { menuStrings } from '../../strings/menu.ts';
import { Page } from '../../ui/Page.tsx';
import { Account } from './Account.tsx';
import { Brand } from './Brand.tsx';

export function Frame(): ReactNode {
  const t = useStrings(frameStrings);
  const labels = useStrings(menuStrings);
  const { role } = useOperator();
  const [menuOpen, menu] = useDisclosure();
  const atRoot = useMatch('/');
  const current = useMatches().at(-1)?.handle as OperatorPage | undefined;
  const allowed = (page?: OperatorPage): boolean => role === 'admin' || !page?.adminOnly;
  const links = OPERATOR_PAGES.filter(allowed).flatMap(({ path, menu, load }) =>
    menu ? [{ to: `/${path}`, label: labels[menu[0]], Icon: menu[1], load }] : [],
  );
  if (atRoot && links[0]) return <Navigate to={links[0].to} replace />;

  return (
    <AppShell
      header={{ height: { base: 56, md: 0 } }}
      navbar={{ width: 260, breakpoint: 'md', collapsed: { mobile: !menuOpen } }}
      padding={{ base: 'md', md: 'lg' }}
    >
      <AppShell.Header hiddenFrom="md">
        <Group h="100%" px="xs" gap="xs" wrap="nowrap">
          <Burger
            opened={menuOpen}
            onClick={menu.toggle}
            size="sm"
            w={44}
            h={44}
            p={12}
            aria-label={t.menu}
            aria-expanded={menuOpen}
          />
          <Brand />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar aria-label={t.menu} className="menu" data-open={menuOpen}>
        <Group p="md" visibleFrom="md">
          <Brand />
        </Group>
        <Stack gap={0} flex={1}>
          {links.map(({ to, label, Icon, load }) => (
            <NavLink
              key={to}
              component={RouterLink}
              to={to}
              label={label}
              leftSection={<Icon size={18} />}
              onClick={menu.close}
              onPointerEnter={load}
              px="md"
              mih={44}
            />
          ))}
        </Stack>
        <Account />
      </AppShell.Navbar>
      <AppShell.Main>
        {allowed(current) ? <Outlet /> : <Page title={t.adminOnly} description={t.useMenu} />}
      </AppShell.Main>
    </AppShell>
  );
}
