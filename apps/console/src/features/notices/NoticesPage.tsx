import { Button } from '@mantine/core';
import { listNotices, type Notice } from '@salon/contract/notices';
import { Plus } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useRead, useService } from '../../data/queries.ts';
import { useMyStores } from '../../data/stores.ts';
import { useStrings } from '../../strings/language.ts';
import { menuStrings } from '../../strings/menu.ts';
import { noticesStrings } from '../../strings/notices.ts';
import { Page } from '../../ui/Page.tsx';
import { Pager } from '../../ui/Pager.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';
import { NoticeDialog } from './NoticeDialog.tsx';
import { NoticeSlip } from './NoticeSlip.tsx';

const PAGE_SIZE = 20;

/** The zone that all of the operator's stores share, or else the chain's. */
function useOwnZone(): string {
  const chainZone = useService()?.timeZone ?? 'UTC';
  const [zone, ...others] = new Set(useMyStores().stores?.map(({ timeZone }) => timeZone));
  return zone && others.length === 0 ? zone : chainZone;
}

export default function NoticesPage(): ReactNode {
  const t = useStrings(noticesStrings);
  const timeZone = useOwnZone();
  const query = useRead(listNotices);
  // The zone is fixed when the form opens, since its times are read in it.
  const [editing, setEditing] = useState<{ notice: Notice | null; timeZone: string }>();
  const [chosenPage, setPage] = useState(1);
  const total = query.data?.notices.length ?? 0;
  const page = Math.min(chosenPage, Math.ceil(total / PAGE_SIZE));
  const add = (
    <Button leftSection={<Plus size={16} />} onClick={() => setEditing({ notice: null, timeZone })}>
      {t.newNotice}
    </Button>
  );
  return (
    <Page title={useStrings(menuStrings).notices} description={t.intro} actions={add}>
      <Loaded query={query}>
        {({ notices }) => (
          <>
            {total === 0 && <Empty title={t.empty} hint={t.emptyHint} />}
            {notices.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE).map((notice) => (
              <NoticeSlip
                key={notice.id}
                notice={notice}
                timeZone={timeZone}
                onEdit={() => setEditing({ notice, timeZone })}
              />
            ))}
            <Pager page={page} pageSize={PAGE_SIZE} total={total} onPage={setPage} />
          </>
        )}
      </Loaded>
      {editing && <NoticeDialog {...editing} onClose={() => setEditing(undefined)} />}
    </Page>
  );
}
