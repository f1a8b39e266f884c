import type { StampMonth } from '@salon/contract/stamps';
import type { ReactNode } from 'react';
import { useFormats } from '../../strings/format';
import { useStrings } from '../../strings/language';
import { stampStrings } from '../../strings/stamps';
import { Badge } from '../../ui/Chip';
import { Section } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Rows } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { VoucherStub } from './VoucherStub';

const BADGE_COLORS = { pending: 'warn', won: 'accent', lost: 'inkSoft' } as const;

function MonthRow({ month, stamps, outcome, drawn, prize, voucher }: StampMonth): ReactNode {
  const t = useStrings(stampStrings);
  const formats = useFormats();

  function note(): string | undefined {
    if (outcome === 'pending') return drawn ? t.sealed : t.notDrawn;
    if (!voucher) return undefined;
    const date = formats.date(Date.parse(voucher.redeemedAt ?? voucher.expiresAt));
    return `${prize} · ${voucher.redeemedAt ? t.voucherRedeemed(date) : t.voucherExpired(date)}`;
  }

  return (
    <Row
      title={formats.month(month)}
      detail={t.stamps(stamps)}
      trailing={<Badge label={t[outcome]} color={BADGE_COLORS[outcome]} />}
    >
      {note() && <Text variant="small">{note()}</Text>}
    </Row>
  );
}

/** Vouchers that can still be used come first, in full. */
export function PastMonths({ months }: { months: StampMonth[] }): ReactNode {
  const t = useStrings(stampStrings);
  const others = months.filter(({ voucher }) => voucher?.state !== 'valid');
  return (
    <>
      {months.map(
        ({ month, prize, voucher }) =>
          voucher?.state === 'valid' && <VoucherStub key={month} {...{ month, prize, voucher }} />,
      )}
      {others.length > 0 && (
        <Section title={t.pastMonths}>
          <Rows>
            {others.map((month) => (
              <MonthRow key={month.month} {...month} />
            ))}
          </Rows>
        </Section>
      )}
    </>
  );
}
