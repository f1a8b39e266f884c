import { getChain } from '@salon/contract/chain';
import type { ReactNode } from 'react';
import { useRead } from '../../data/queries.ts';
import { chainStrings } from '../../strings/chain.ts';
import { useStrings } from '../../strings/language.ts';
import { menuStrings } from '../../strings/menu.ts';
import { Page } from '../../ui/Page.tsx';
import { Loaded } from '../../ui/states.tsx';
import { LogoSlip } from './LogoSlip.tsx';
import { MapSlip } from './MapSlip.tsx';
import { SettingsForm } from './SettingsForm.tsx';

export default function ChainPage(): ReactNode {
  const t = useStrings(chainStrings);
  const query = useRead(getChain);
  return (
    <Page title={useStrings(menuStrings).chain} description={t.intro}>
      <Loaded query={query}>
        {(chain) => (
          <>
            <SettingsForm chain={chain} />
            <LogoSlip chain={chain} />
            <MapSlip chain={chain} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
