import { Refusal } from '@salon/contract/errors';
import type { AlreadyRedeemed, Redemption } from '@salon/contract/vouchers';
import { iso } from '@salon/domain/time/dates';
import { revealedAtMs } from '@salon/domain/visits/draw';
import { voucherExpiresAtMs, voucherState } from '@salon/domain/visits/voucher';
import { eq } from 'drizzle-orm';
import type { Tx } from '../../db/database.ts';
import { idempotent } from '../../db/idempotent.ts';
import type { Device, Operator } from '../../runtime/actors.ts';
import type { Deps } from '../../runtime/deps.ts';
import { audit } from '../audit/audit.ts';
import { findStore } from '../stores/find-store.ts';
import { stores } from '../stores/schema.ts';
import { laterStampAt } from './entries.ts';
import { prizeOf } from './prize-of.ts';
import { draws, vouchers } from './schema.ts';

/** A counter's own, or that of staff who have just one. */
function storeCodeOf(staff: Operator | Device): string | undefined {
  if ('deviceId' in staff) return staff.storeCode;
  return staff.role === 'staff' && staff.storeCodes.length === 1 ? staff.storeCodes[0] : undefined;
}

async function redeem(tx: Tx, staff: Operator | Device, code: string, nowMs: number): Promise<Redemption> {
  const storeCode = storeCodeOf(staff);
  const store = storeCode ? await findStore(tx, storeCode) : undefined;
  if ('deviceId' in staff && !store?.active)
    throw new Refusal('forbidden', 'This store is deactivated', { reason: 'store_inactive' });

  const [found] = await tx
    .select({
      voucher: vouchers,
      drawnAt: draws.drawnAt,
      prizes: draws.prizes,
      laterStampAt: laterStampAt(tx, vouchers.userId, vouchers.month),
    })
    .from(vouchers)
    .innerJoin(draws, eq(draws.month, vouchers.month))
    .where(eq(vouchers.code, code))
    .for('update', { of: vouchers });
  const revealedMs = found ? revealedAtMs(found.drawnAt, found.laterStampAt) : null;
  if (!found || revealedMs === null) throw new Refusal('not_found', 'There is no such voucher');

  const { prize, month, redeemedAt, redeemedStoreId } = found.voucher;
  const won = prizeOf(prize, found.prizes);
  if (redeemedAt !== null) {
    const [where] = redeemedStoreId
      ? await tx.select().from(stores).where(eq(stores.id, redeemedStoreId))
      : [];
    const details: AlreadyRedeemed = { ...won, at: iso(redeemedAt), storeName: where?.name ?? null };
    throw new Refusal('voucher_already_redeemed', 'This voucher was already redeemed', details);
  }
  if (voucherState(revealedMs, null, nowMs) === 'expired')
    throw new Refusal('voucher_expired', 'This voucher has expired', {
      at: iso(voucherExpiresAtMs(revealedMs)),
    });

  await tx
    .update(vouchers)
    .set({ redeemedAt: nowMs, redeemedStoreId: store?.id })
    .where(eq(vouchers.code, code));
  // The log outlives accounts, so it keeps only enough of the code to tell vouchers apart.
  await audit(tx, {
    actor: staff,
    nowMs,
    action: 'voucher.redeem',
    subject: `…${code.slice(-4)}`,
    storeCodes: store && [store.code],
    details: { month, prize },
  });
  return { ...won, month, redeemedAt: iso(nowMs) };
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
