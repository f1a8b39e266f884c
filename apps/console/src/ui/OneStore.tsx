import type { ReactNode } from 'react';
import { useSearchParams } from 'react-router';
import { useMyStores } from '../data/stores.ts';
import { NoStores } from './NoStores.tsx';
import { Slip } from './Page.tsx';
import { StorePicker } from './StorePicker.tsx';
import { Failed, Loading } from './states.tsx';

/** For a page about one store: the one in `?store=`, or else the operator's first. */
export function OneStore({
  children,
}: {
  children: (code: string, picker: ReactNode) => ReactNode;
}): ReactNode {
  const { stores, error } = useMyStores();
  const [search, setSearch] = useSearchParams();
  const code = search.get('store') ?? stores?.[0]?.code;
  if (code)
    return children(
      code,
      <StorePicker value={code} onChange={(store) => setSearch({ store }, { replace: true })} />,
    );
  if (error) return <Failed error={error} />;
  return <Slip>{stores ? <NoStores /> : <Loading />}</Slip>;
}
