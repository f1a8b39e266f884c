import { Button, Group, Paper, Stack, Text } from '@mantine/core';
import { listMessages, type Message, markMessage } from '@salon/contract/messages';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { Check, Reply } from 'lucide-react';
import type { ReactNode } from 'react';
import { useNow } from '../../data/clock.ts';
import { useWrite } from '../../data/queries.ts';
import { useFormat } from '../../strings/format.ts';
import { useStrings } from '../../strings/language.ts';
import { messagesStrings } from '../../strings/messages.ts';
import { notifyDone } from '../../ui/notify.ts';
import { StoreName } from '../../ui/StoreName.tsx';

export function MessageSlip({ message }: { message: Message }): ReactNode {
  const { id, storeCode, storeName, email, text, sentAt, dealtWith } = message;
  const t = useStrings(messagesStrings);
  const format = useFormat();
  const nowMs = useNow(MINUTE_MS);
  const mark = useWrite(markMessage, {
    refresh: [listMessages],
    onSuccess: (_, { body }) => notifyDone(body.dealtWith ? t.marked : t.reopened),
  });
  // An address may hold `?` or `&`, which would add recipients or text to the reply.
  const to = encodeURIComponent(email).replace('%40', '@');
  return (
    <Paper component="article" aria-label={email} style={{ overflowWrap: 'anywhere' }}>
      <Stack p="md" gap="xs">
        <Group justify="space-between" gap="xs">
          <Text fw={700}>
            <StoreName code={storeCode} name={storeName} />
          </Text>
          <Text size="xs" c="dimmed" ff="monospace">
            {format.dateTime(sentAt)} · {format.ago(Date.parse(sentAt), nowMs)}
          </Text>
        </Group>
        <Text style={{ whiteSpace: 'pre-wrap' }}>{text}</Text>
      </Stack>
      <Group p="md" gap="xs" className="tear-line">
        <Stack gap={0} flex="1 1 14rem">
          <Text>{email}</Text>
          {dealtWith && (
            <Text size="xs" c="dimmed">
              {t.dealtWithBy(dealtWith.by, format.dateTime(dealtWith.at))}
            </Text>
          )}
        </Stack>
        <Button
          component="a"
          href={`mailto:${to}?subject=${encodeURIComponent(t.replySubject(storeName))}`}
          variant={dealtWith ? 'default' : 'filled'}
          leftSection={<Reply size={16} />}
        >
          {t.reply}
        </Button>
        <Button
          variant="default"
          leftSection={!dealtWith && <Check size={16} />}
          loading={mark.isPending}
          onClick={() => mark.mutate({ params: { id }, body: { dealtWith: !dealtWith } })}
        >
          {dealtWith ? t.reopen : t.mark}
        </Button>
      </Group>
    </Paper>
  );
}
