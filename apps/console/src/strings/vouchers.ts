import { defineStrings } from '@salon/frontend/strings';

export const voucherStrings = defineStrings({
  title: { en: 'Redeem a voucher', ja: '引換券を使う' },
  intro: {
    en: "Scan the QR on the customer's phone with a hand scanner, or type the code under it.",
    ja: 'お客様の画面のQRコードをスキャナーで読み取るか、その下のコードを入力してください。',
  },
  code: { en: 'Voucher code', ja: '引換コード' },
  redeem: { en: 'Redeem', ja: '引き換える' },
  badCode: { en: 'A code has 16 letters and digits.', ja: 'コードは英数字16桁です。' },
  unknown: {
    en: 'No voucher has this code. Check it and try again.',
    ja: 'このコードの引換券はありません。確認してください。',
  },
  entered: { en: (code: string) => `Entered: ${code}`, ja: (code: string) => `入力されたコード：${code}` },
  redeemedAt: {
    en: (prize: string, at: string, store: string | null) =>
      `${prize}, handed over on ${at}${store ? ` at ${store}` : ''}`,
    ja: (prize: string, at: string, store: string | null) =>
      `${prize}（${at}に${store ? `${store}で` : ''}引換済み）`,
  },
  expiredAt: { en: (at: string) => `Expired on ${at}`, ja: (at: string) => `${at}に期限切れ` },
  handOver: { en: 'Redeemed. Hand over', ja: '引換完了。お渡しする賞品' },
  fromDraw: { en: (month: string) => `From the draw of ${month}`, ja: (month: string) => `${month}の抽選` },
});
