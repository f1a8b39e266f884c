import type { Amount } from './cut-request.ts';

/** The lengths that the editor offers, shortest first. */
export const TAKE_OFF_MM = [5, 10, 20, 30, 50, 80, 100, 150, 200];
export const LEAVE_MM = [1.5, 3, 6, 9, 13, 16, 19, 25, 30, 40, 50, 70, 100];

/** Guard numbers differ between makers and countries, so a card only ever carries millimetres. */
export const GUARD_NUMBER_BY_MM: Record<number, string> = {
  1.5: '½',
  3: '1',
  6: '2',
  9: '3',
  13: '4',
  16: '5',
  19: '6',
  25: '8',
};

const LONGEST_GUARD_MM = 25;
const CLOSE_CUT_MM = 13;

/** Hair left this short shows the scalp's shape: a taper, or 刈り上げ. */
export function isCloseCut(amount: Amount | undefined): boolean {
  return amount?.kind === 'leave' && amount.mm <= CLOSE_CUT_MM;
}

/** Guard lengths are in millimetres and scissor lengths in centimetres, as the trade says them. */
export function formatLength({ kind, mm }: Extract<Amount, { mm: number }>): string {
  const inMm = kind === 'leave' ? mm <= LONGEST_GUARD_MM : mm < 10;
  return inMm ? `${mm}\u00a0mm` : `${mm / 10}\u00a0cm`;
}

/** The neighbouring amount that leaves the hair longer or shorter. One at the end of its list stays. */
export function stepAmount(amount: Amount, direction: 'longer' | 'shorter'): Amount {
  if (amount.kind === 'keep')
    return direction === 'longer' ? amount : { kind: 'take', mm: Math.min(...TAKE_OFF_MM) };
  const steps = amount.kind === 'take' ? TAKE_OFF_MM : LEAVE_MM;
  const upwards = (amount.kind === 'leave') === (direction === 'longer');
  const mm = upwards
    ? steps.find((step) => step > amount.mm)
    : steps.filter((step) => step < amount.mm).pop();
  return { kind: amount.kind, mm: mm ?? amount.mm };
}
