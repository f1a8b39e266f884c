import type { WayToPay } from '@salon/domain/chain/prices';
import type { Language } from '@salon/domain/people/profile';
import { defineStrings } from './strings.ts';

export const wayToPayStrings = defineStrings({
  cash: { en: 'Cash', ja: '現金' },
  card: { en: 'Credit or debit card', ja: 'クレジット・デビットカード' },
  contactless: { en: 'Contactless', ja: 'タッチ決済・電子マネー' },
  transit_card: { en: 'Transit card', ja: '交通系IC' },
  qr: { en: 'QR payment', ja: 'QRコード決済' },
} satisfies Record<WayToPay, unknown>);

/** ¥1,400, £14 or £14.50. */
export function formatPrice(amount: number, currency: string, language: Language): string {
  const whole = Number.isInteger(amount) && { minimumFractionDigits: 0, maximumFractionDigits: 0 };
  return new Intl.NumberFormat(language, { style: 'currency', currency, ...whole }).format(amount);
}
