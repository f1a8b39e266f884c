import { Button, NativeSelect, Radio, Stack, Text } from '@mantine/core';
import { closeStoreNow, reopenStore } from '@salon/contract/counter';
import { getLine, type PublicLine } from '@salon/contract/queue';
import type { MyStore } from '@salon/contract/stores';
import { listWaits } from '@salon/contract/waits';
import { CLOSURE_REASONS, type ClosureReason } from '@salon/domain/line/check-in';
import { type ReactNode, useState } from 'react';
import { useRead, useWrite } from '../../data/queries.ts';
import { closingStrings } from '../../strings/in-store.ts';
import { useLanguage, useStrings } from '../../strings/language.ts';
import { liveWaitStrings } from '../../strings/live-wait.ts';
import { CLOSURE_PHRASES, sayIn } from '../../strings/phrases.ts';
import { Dialog } from '../../ui/Dialog.tsx';
import { Form } from '../../ui/Form.tsx';
import { notifyDone } from '../../ui/notify.ts';
import { Loaded } from '../../ui/states.tsx';

function ClosureForm({ line, onDone }: { line: PublicLine; onDone: () => void }): ReactNode {
  const t = useStrings(closingStrings);
  const sayReason = sayIn(CLOSURE_PHRASES, useLanguage());
  const [reason, setReason] = useState<ClosureReason>(CLOSURE_REASONS[0]);
  const [choice, setChoice] = useState('serve');
  const params = { code: line.storeCode };
  const inLine = line.waiting.length + line.held.length;

  function finish(message: string): void {
    notifyDone(message);
    onDone();
  }
  const close = useWrite(closeStoreNow, {
    refresh: [listWaits],
    onSuccess: () => finish(t.closed(sayReason(reason))),
  });
  const reopen = useWrite(reopenStore, { refresh: [listWaits], onSuccess: () => finish(t.reopened) });

  if (line.closure)
    return (
      <Stack>
        <Text>{t.closed(sayReason(line.closure.reason))}</Text>
        <Button loading={reopen.isPending} onClick={() => reopen.mutate({ params })}>
          {t.reopen}
        </Button>
      </Stack>
    );
  return (
    <Form onSubmit={() => close.mutate({ params, body: { reason, serving: choice === 'serve' } })}>
      <Text>{t.effect}</Text>
      <NativeSelect
        label={t.reason}
        value={reason}
        data={CLOSURE_REASONS.map((value) => ({ value, label: sayReason(value) }))}
        onChange={(event) => setReason(event.currentTarget.value as ClosureReason)}
      />
      {inLine > 0 && (
        <Radio.Group label={t.inLine(inLine)} value={choice} onChange={setChoice}>
          <Radio value="serve" label={t.serve} py="sm" />
          <Radio value="tell" label={t.tell} py="sm" />
        </Radio.Group>
      )}
      <Button type="submit" color="danger" loading={close.isPending}>
        {t.closeStore}
      </Button>
    </Form>
  );
}

function ClosureDialog({ store, onClose }: { store: MyStore; onClose: () => void }): ReactNode {
  const query = useRead(getLine, { params: { code: store.code } });
  return (
    <Dialog title={store.name} onClose={onClose}>
      <Loaded query={query}>{(line) => <ClosureForm line={line} onDone={onClose} />}</Loaded>
    </Dialog>
  );
}

export function CloseNow({ store }: { store: MyStore }): ReactNode {
  const t = useStrings(liveWaitStrings);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="default"
        h={44}
        aria-label={`${t.closeOrReopen}: ${store.name}`}
        onClick={() => setOpen(true)}
      >
        {t.closeOrReopen}
      </Button>
      {open && <ClosureDialog store={store} onClose={() => setOpen(false)} />}
    </>
  );
}
