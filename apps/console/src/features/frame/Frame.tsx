import { AppShell, Burger, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Navigate, Outlet, useMatch } from 'react-router';
import { frameStrings } from '../../strings/frame.ts';
import { useStrings } from '../../strings/language.ts';
import { Brand } from '../../ui/Brand.tsx';
import { Page } from '../../ui/Page.tsx';
import { Account } from './Account.tsx';
import { MenuLinks } from './MenuLinks.tsx';
import { useMenu } from './menu.ts';
import { PageTabs } from './PageTabs.tsx';

export function Frame(): ReactNode {
  const t = useStrings(frameStrings);
  const [menuOpen, menu] = useDisclosure();
  const { lines, mayOpen } = useMenu();
  const atRoot = useMatch('/');
  if (atRoot && lines[0]) return <Navigate to={lines[0].first.to} replace />;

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
        <MenuLinks lines={lines} onChoose={menu.close} />
        <Account />
      </AppShell.Navbar>
      <AppShell.Main>
        <PageTabs line={lines.find(({ isCurrent }) => isCurrent)}>
          {mayOpen ? <Outlet /> : <Page title={t.adminOnly} description={t.useMenu} />}
        </PageTabs>
      </AppShell.Main>
    </AppShell>
  );
}
