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
import { useDraw, usePrizeName } from './use-draw';
import { VoucherStub } from './VoucherStub';

const BADGE_COLORS = { pending: 'warn', won: 'accent', lost: 'inkSoft' } as const;

function MonthRow(result: StampMonth): ReactNode {
  const { month, stamps, outcome, drawn, voucher } = result;
  const prize = usePrizeName(result);
  // A month without prizes is never drawn, and has no result to wait for.
  const hasDraw = useDraw() !== undefined || drawn;
  const t = useStrings(stampStrings);
  const formats = useFormats();

  function note(): string | undefined {
    if (!hasDraw) return undefined;
    if (outcome === 'pending') return drawn ? t.sealed : t.notDrawn;
    if (!voucher) return undefined;
    const date = formats.date(Date.parse(voucher.redeemedAt ?? voucher.expiresAt));
    return `${prize} · ${voucher.redeemedAt ? t.voucherRedeemed(date) : t.voucherExpired(date)}`;
  }

  return (
    <Row
      title={formats.month(month)}
      detail={t.stamps(stamps)}
      trailing={hasDraw && <Badge label={t[outcome]} color={BADGE_COLORS[outcome]} />}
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
        (result) =>
          result.voucher?.state === 'valid' && (
            <VoucherStub key={result.month} result={result} voucher={result.voucher} />
          ),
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
