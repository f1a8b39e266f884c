import { Alert, Box, Button, Stack, Text, TextInput } from '@mantine/core';
import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { api } from '../../data/api.ts';
import { useFormat } from '../../strings/format.ts';
import { useStrings } from '../../strings/language.ts';
import { menuStrings } from '../../strings/menu.ts';
import { voucherStrings } from '../../strings/vouchers.ts';
import { Form } from '../../ui/Form.tsx';
import { Page, Slip } from '../../ui/Page.tsx';
import { useRedemption } from './use-redemption.ts';

export default function VouchersPage(): ReactNode {
  const t = useStrings(voucherStrings);
  const { field, busy, outcome, submit } = useRedemption(api, useFormat());
  return (
    <Page title={useStrings(menuStrings).vouchers} description={t.intro}>
      <Box maw={520} style={{ overflowWrap: 'anywhere' }}>
        <Slip>
          <Form onSubmit={submit}>
            <TextInput
              ref={field}
              label={t.code}
              size="lg"
              maxLength={100}
              autoFocus
              autoComplete="off"
              autoCapitalize="characters"
              spellCheck={false}
              placeholder="0000-0000-0000-0000"
              styles={{ input: { fontFamily: 'var(--mantine-font-family-monospace)' } }}
            />
            <Button type="submit" size="lg" loading={busy}>
              {t.redeem}
            </Button>
          </Form>
          {outcome?.redeemed && (
            <Alert color="good" role="status">
              <Stack gap={0}>
                {t.handOver}
                <Text fz={28} fw={800}>
                  {outcome.headline}
                </Text>
                {outcome.detail}
              </Stack>
            </Alert>
          )}
          {outcome && !outcome.redeemed && (
            <Alert color="danger" icon={<CircleAlert />}>
              <Text fw={700}>{outcome.headline}</Text>
              {outcome.detail}
            </Alert>
          )}
        </Slip>
      </Box>
    </Page>
  );
}
