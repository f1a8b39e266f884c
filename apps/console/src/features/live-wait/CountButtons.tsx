import { Button, Group, TextInput } from '@mantine/core';
import { useField } from '@mantine/form';
import type { MyStore } from '@salon/contract/stores';
import { readCount } from '@salon/contract/typed-values';
import { enterWait, listWaits } from '@salon/contract/waits';
import { causeOf } from '@salon/domain/text/unreadable';
import { type ReactNode, useState } from 'react';
import { useWrite } from '../../data/queries.ts';
import { causeStrings } from '../../strings/causes.ts';
import { commonStrings } from '../../strings/common.ts';
import { useStrings } from '../../strings/language.ts';
import { liveWaitStrings } from '../../strings/live-wait.ts';
import { Dialog } from '../../ui/Dialog.tsx';
import { Form } from '../../ui/Form.tsx';

/** Real stores rarely have more than eight people waiting. */
const ONE_TAP_COUNTS = [0, 1, 2, 3, 4, 5, 6, 7, 8];

interface OtherCountProps {
  store: MyStore;
  busy: boolean;
  onEnter: (waiting: number) => void;
  onClose: () => void;
}

function OtherCount({ store, busy, onEnter, onClose }: OtherCountProps): ReactNode {
  const t = useStrings(liveWaitStrings);
  const common = useStrings(commonStrings);
  const causes = useStrings(causeStrings);
  const field = useField({ initialValue: '' });

  function submit(): void {
    const cause = causeOf(() => onEnter(readCount(field.getValue())));
    if (cause) field.setError(causes[cause]);
  }

  return (
    <Dialog title={store.name} size="xs" onClose={onClose}>
      <Form onSubmit={submit}>
        <TextInput label={t.peopleWaiting} inputMode="numeric" data-autofocus {...field.getInputProps()} />
        <Button type="submit" loading={busy}>
          {common.save}
        </Button>
      </Form>
    </Dialog>
  );
}

export function CountButtons({ store, current }: { store: MyStore; current: number | undefined }): ReactNode {
  const t = useStrings(liveWaitStrings);
  const [typing, setTyping] = useState(false);
  const write = useWrite(enterWait, { refresh: [listWaits], onSuccess: () => setTyping(false) });
  const enter = (waiting: number): void => write.mutate({ params: { code: store.code }, body: { waiting } });
  const shown = write.isPending ? write.variables.body.waiting : current;

  return (
    <Group gap={4}>
      {ONE_TAP_COUNTS.map((count) => (
        <Button
          key={count}
          variant={count === shown ? 'filled' : 'default'}
          aria-label={t.setCount(count, store.name)}
          aria-pressed={count === shown}
          w={44}
          h={44}
          p={0}
          ff="monospace"
          onClick={() => enter(count)}
        >
          {count}
        </Button>
      ))}
      <Button
        variant="default"
        h={44}
        px="xs"
        aria-label={t.otherAt(store.name)}
        onClick={() => setTyping(true)}
      >
        {t.other}
      </Button>
      {typing && (
        <OtherCount store={store} busy={write.isPending} onEnter={enter} onClose={() => setTyping(false)} />
      )}
    </Group>
  );
}
