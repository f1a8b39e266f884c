import { Stack, Tabs } from '@mantine/core';
import { listMessages, MESSAGES_A_PAGE } from '@salon/contract/messages';
import { type ReactNode, useState } from 'react';
import { useRead } from '../../data/queries.ts';
import { useStrings } from '../../strings/language.ts';
import { menuStrings } from '../../strings/menu.ts';
import { messagesStrings } from '../../strings/messages.ts';
import { Page } from '../../ui/Page.tsx';
import { Pager } from '../../ui/Pager.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';
import { MessageSlip } from './MessageSlip.tsx';

const STATES = ['open', 'dealt_with'] as const;

function Inbox({ state }: { state: (typeof STATES)[number] }): ReactNode {
  const t = useStrings(messagesStrings);
  const [page, setPage] = useState(1);
  const query = useRead(listMessages, { query: { state, page } });
  // The last message of the last page has just left it.
  if (page > 1 && query.data?.messages.length === 0) setPage(page - 1);
  const empty =
    state === 'open' ? <Empty title={t.noneOpen} hint={t.noneOpenHint} /> : <Empty title={t.noneDealtWith} />;
  return (
    <Stack mt="md">
      <Loaded query={query}>
        {({ messages, total }) => (
          <>
            {total === 0 && empty}
            {messages.map((message) => (
              <MessageSlip key={message.id} message={message} />
            ))}
            <Pager page={page} pageSize={MESSAGES_A_PAGE} total={total} onPage={setPage} />
          </>
        )}
      </Loaded>
    </Stack>
  );
}

export default function MessagesPage(): ReactNode {
  const t = useStrings(messagesStrings);
  return (
    <Page title={useStrings(menuStrings).messages} description={t.intro}>
      <Tabs defaultValue="open" keepMounted={false}>
        <Tabs.List>
          {STATES.map((state) => (
            <Tabs.Tab key={state} value={state}>
              {t[state]}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        {STATES.map((state) => (
          <Tabs.Panel key={state} value={state}>
            <Inbox state={state} />
          </Tabs.Panel>
        ))}
      </Tabs>
    </Page>
  );
}
