import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useOperator } from '../data/session.ts';
import { commonStrings } from '../strings/common.ts';
import { useStrings } from '../strings/language.ts';
import { menuStrings } from '../strings/menu.ts';
import { Empty } from './states.tsx';

/** For a page on which none of the operator's stores is left to show. */
export function NoStores(): ReactNode {
  const t = useStrings(commonStrings);
  const labels = useStrings(menuStrings);
  const { role, storeCodes } = useOperator();
  if (role === 'staff')
    return <Empty title={t.storesInactive} hint={t.askToActivate(storeCodes.join(', '))} />;
  const toStores = (
    <Button component={Link} to="/stores" variant="default">
      {labels.stores}
    </Button>
  );
  return <Empty title={t.noActiveStores} hint={t.addStores} action={toStores} />;
}
