import { Refusal } from '@salon/contract/errors';
import type { Redemption } from '@salon/contract/vouchers';
import { iso } from '@salon/domain/time/dates';
import { revealedAtMs } from '@salon/domain/visits/draw';
import { voucherExpiresAtMs, voucherState } from '@salon/domain/visits/voucher';
import { eq } from 'drizzle-orm';
import { parseInstant } from '../../db/columns.ts';
import type { Tx } from '../../db/database.ts';
import { idempotent } from '../../db/idempotent.ts';
import type { Device, Operator } from '../../runtime/actors.ts';
import type { Deps } from '../../runtime/deps.ts';
import { audit } from '../audit/audit.ts';
import { laterStampAt } from './entries.ts';
import { draws, vouchers } from './schema.ts';

async function redeem(tx: Tx, staff: Operator | Device, code: string, nowMs: number): Promise<Redemption> {
  const [found] = await tx
    .select({
      voucher: vouchers,
      drawnAt: draws.drawnAt,
      laterStampAt: laterStampAt(vouchers.userId, vouchers.month),
    })
    .from(vouchers)
    .innerJoin(draws, eq(draws.month, vouchers.month))
    .where(eq(vouchers.code, code))
    .for('update', { of: vouchers });
  const revealedMs = found ? revealedAtMs(found.drawnAt, parseInstant(found.laterStampAt)) : null;
  if (!found || revealedMs === null) throw new Refusal('not_found', 'There is no such voucher');

  const { prize, month, redeemedAt } = found.voucher;
  if (redeemedAt !== null)
    throw new Refusal('voucher_already_redeemed', 'This voucher was already redeemed', {
      at: iso(redeemedAt),
    });
  if (voucherState(revealedMs, null, nowMs) === 'expired')
    throw new Refusal('voucher_expired', 'This voucher has expired', {
      at: iso(voucherExpiresAtMs(revealedMs)),
    });

  await tx.update(vouchers).set({ redeemedAt: nowMs }).where(eq(vouchers.code, code));
  // The log outlives accounts, so it keeps only enough of the code to tell vouchers apart.
  await audit(tx, {
    actor: staff,
    nowMs,
    action: 'voucher.redeem',
    subject: `…${code.slice(-4)}`,
    details: { month, prize },
  });
  return { prize, month, redeemedAt: iso(nowMs) };
}

export function redeemVoucher(
  deps: Deps,
  staff: Operator | Device,
  code: string,
  key: string | undefined,
): Promise<Redemption> {
  const nowMs = deps.clock.now();
  const caller = { deviceId: 'deviceId' in staff ? staff.deviceId : 'console' };
  return deps.database.transaction((tx) =>
    idempotent(tx, { key, caller, request: ['redeem', code, staff], nowMs }, () =>
      redeem(tx, staff, code, nowMs),
    ),
  );
}
