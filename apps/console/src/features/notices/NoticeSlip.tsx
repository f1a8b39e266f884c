import { Badge, Button, Group, Paper, Stack, Text } from '@mantine/core';
import { listNotices, type Notice, removeNotice } from '@salon/contract/notices';
import { translated } from '@salon/domain/text/translations';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { type ReactNode, useState } from 'react';
import { useNow } from '../../data/clock.ts';
import { useWrite } from '../../data/queries.ts';
import { storeLabel, useMyStores } from '../../data/stores.ts';
import { commonStrings } from '../../strings/common.ts';
import { useFormat } from '../../strings/format.ts';
import { useLanguage, useStrings } from '../../strings/language.ts';
import { noticesStrings } from '../../strings/notices.ts';
import { Confirm } from '../../ui/Dialog.tsx';
import { notifyDone } from '../../ui/notify.ts';

const NAMED_STORES = 3;
const COLORS = { showing: 'good', coming: 'warn', ended: 'ink' };

interface NoticeSlipProps {
  notice: Notice & { editable: boolean };
  timeZone: string;
  onEdit: () => void;
}

function useStoreNames(codes: string[] | null): string {
  const t = useStrings(noticesStrings);
  const common = useStrings(commonStrings);
  const { stores } = useMyStores();
  if (!codes) return common.allStores;
  if (codes.length > NAMED_STORES) return t.storeCount(codes.length);
  return codes
    .map((code) => storeLabel(stores?.find((store) => store.code === code) ?? { code, name: '' }))
    .join(', ');
}

export function NoticeSlip({ notice, timeZone, onEdit }: NoticeSlipProps): ReactNode {
  const t = useStrings(noticesStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const nowMs = useNow(MINUTE_MS);
  const [asking, setAsking] = useState(false);
  const remove = useWrite(removeNotice, { refresh: [listNotices], onSuccess: () => notifyDone(t.takenDown) });
  const text = translated(notice.text, notice.textTranslations, useLanguage());
  const hasStarted = Date.parse(notice.startsAt) <= nowMs;
  const state = Date.parse(notice.endsAt) <= nowMs ? 'ended' : hasStarted ? 'showing' : 'coming';
  return (
    <Paper component="article" style={{ overflowWrap: 'anywhere' }}>
      <Stack p="md" gap="xs">
        <Group gap="xs">
          <Badge color={COLORS[state]}>{t[state]}</Badge>
          <Text fw={700}>{useStoreNames(notice.storeCodes)}</Text>
        </Group>
        <Text style={{ whiteSpace: 'pre-wrap' }}>{text}</Text>
      </Stack>
      <Group p="md" gap="xs" className="tear-line">
        <Text size="xs" c="dimmed" ff="monospace" flex="1 1 14rem">
          {format.fullDateTime(notice.startsAt, timeZone)} – {format.fullDateTime(notice.endsAt, timeZone)}
        </Text>
        {notice.editable ? (
          <>
            <Button variant="default" onClick={onEdit}>
              {common.edit}
            </Button>
            <Button variant="default" onClick={() => setAsking(true)}>
              {t.takeDown}
            </Button>
          </>
        ) : (
          <Text c="dimmed">{t.notYours}</Text>
        )}
      </Group>
      {asking && (
        <Confirm
          title={t.takeDownTitle}
          action={t.takeDown}
          danger
          busy={remove.isPending}
          onConfirm={() => remove.mutate({ params: { id: notice.id } })}
          onClose={() => setAsking(false)}
        >
          {text}
        </Confirm>
      )}
    </Paper>
  );
}
