import type { StampMonth, Voucher } from '@salon/contract/stamps';
import { formatVoucherCode } from '@salon/domain/visits/voucher';
import type { ReactNode } from 'react';
import { useFormats } from '../../strings/format';
import { useStrings } from '../../strings/language';
import { stampStrings } from '../../strings/stamps';
import { Badge } from '../../ui/Chip';
import { Column, Inline } from '../../ui/layout';
import { QrCode } from '../../ui/QrCode';
import { Stub } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { usePrizeName } from './use-draw';

interface Props {
  result: StampMonth;
  voucher: Voucher;
}

export function VoucherStub({ result, voucher }: Props): ReactNode {
  const prize = usePrizeName(result);
  const t = useStrings(stampStrings);
  const formats = useFormats();
  return (
    <Stub
      tear={
        <Column gap="s">
          <QrCode value={voucher.code} label={t.voucherQr} size={174} />
          <Text variant="figure" center selectable>
            {formatVoucherCode(voucher.code)}
          </Text>
          <Text variant="small" color="inkSoft" center>
            {t.showVoucher(formats.dateTime(Date.parse(voucher.expiresAt)))}
          </Text>
        </Column>
      }
    >
      <Column gap="xs">
        <Inline justify="space-between" wrap>
          <Text variant="label" color="inkSoft" level={2}>
            {t.voucher(formats.month(result.month))}
          </Text>
          <Badge label={t.won} color="accent" />
        </Inline>
        <Text variant="heading">{prize}</Text>
      </Column>
    </Stub>
  );
}
