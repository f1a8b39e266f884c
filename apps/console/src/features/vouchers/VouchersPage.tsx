import { Alert, Box, Button, Stack, Text, TextInput } from '@mantine/core';
import { isRefusal, isTemporary } from '@salon/contract/errors';
import { redeemVoucher } from '@salon/contract/vouchers';
import { normaliseVoucherCode, VOUCHER_CODE_LENGTH } from '@salon/domain/visits/voucher';
import { CircleAlert } from 'lucide-react';
import { type ReactNode, useRef, useState } from 'react';
import { useWrite } from '../../data/queries.ts';
import { newRequestKey } from '../../data/request-key.ts';
import { voucherStrings } from '../../strings/draws.ts';
import { useFormat } from '../../strings/format.ts';
import { useLanguage, useStrings } from '../../strings/language.ts';
import { menuStrings } from '../../strings/menu.ts';
import { describeError } from '../../strings/refusals.ts';
import { Form } from '../../ui/Form.tsx';
import { Page, Slip } from '../../ui/Page.tsx';

function Refused({ error }: { error: Error }): ReactNode {
  const t = useStrings(voucherStrings);
  const language = useLanguage();
  const format = useFormat();
  return (
    <Alert color="danger" icon={<CircleAlert />}>
      <Text fw={700}>{isRefusal(error, 'not_found') ? t.unknown : describeError(error, language)}</Text>
      {isRefusal(error, 'voucher_already_redeemed') &&
        t.redeemedAt(format.fullDateTime(String(error.details?.at)))}
      {isRefusal(error, 'voucher_expired') && t.expiredAt(format.fullDateTime(String(error.details?.at)))}
    </Alert>
  );
}

export default function VouchersPage(): ReactNode {
  const t = useStrings(voucherStrings);
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const [malformed, setMalformed] = useState(false);
  // A try after a lost reply keeps its key, so that staff are not told that their own redemption came first.
  const unanswered = useRef<{ code: string; key: string }>(undefined);
  const redeem = useWrite(redeemVoucher, {
    onSuccess: () => {
      unanswered.current = undefined;
      setTyped('');
    },
    onError: (error) => {
      if (!isTemporary(error)) unanswered.current = undefined;
    },
  });

  function submit(): void {
    if (redeem.isPending) return;
    const code = normaliseVoucherCode(typed);
    redeem.reset();
    setMalformed(code.length !== VOUCHER_CODE_LENGTH);
    if (code.length !== VOUCHER_CODE_LENGTH) return;
    if (unanswered.current?.code !== code) unanswered.current = { code, key: newRequestKey() };
    redeem.mutate({ params: { code }, idempotencyKey: unanswered.current.key });
  }

  return (
    <Page title={useStrings(menuStrings).vouchers} description={t.intro}>
      <Box maw={520}>
        <Slip>
          <Form onSubmit={submit}>
            <TextInput
              label={t.code}
              size="lg"
              autoFocus
              autoComplete="off"
              autoCapitalize="characters"
              spellCheck={false}
              placeholder="0000-0000-0000-0000"
              styles={{ input: { fontFamily: 'var(--mantine-font-family-monospace)' } }}
              value={typed}
              error={malformed && t.badCode}
              onChange={(event) => setTyped(event.currentTarget.value)}
            />
            <Button type="submit" size="lg" loading={redeem.isPending}>
              {t.redeem}
            </Button>
          </Form>
          {redeem.error && <Refused error={redeem.error} />}
          {redeem.data && (
            <Alert color="good" role="status">
              <Stack gap={0}>
                {t.handOver}
                <Text fz={28} fw={800} style={{ overflowWrap: 'anywhere' }}>
                  {redeem.data.prize}
                </Text>
                {t.fromDraw(format.month(redeem.data.month))}
              </Stack>
            </Alert>
          )}
        </Slip>
      </Box>
    </Page>
  );
}
