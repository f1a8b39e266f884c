import { DAY_MS } from '../time/duration.ts';

export const VOUCHER_LIFETIME_MS = 90 * DAY_MS;
/** Hexadecimal digits: 64 random bits. */
export const VOUCHER_CODE_LENGTH = 16;

export const VOUCHER_STATES = ['valid', 'redeemed', 'expired'] as const;
export type VoucherState = (typeof VOUCHER_STATES)[number];

export function voucherExpiresAtMs(revealedAtMs: number): number {
  return revealedAtMs + VOUCHER_LIFETIME_MS;
}

export function voucherState(revealedAtMs: number, redeemedAtMs: number | null, nowMs: number): VoucherState {
  if (redeemedAtMs !== null) return 'redeemed';
  return nowMs >= voucherExpiresAtMs(revealedAtMs) ? 'expired' : 'valid';
}

/** A code as staff type it: any case, width or grouping, and letters that look like digits. */
export function normaliseVoucherCode(input: string): string {
  return input
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export function formatVoucherCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}
