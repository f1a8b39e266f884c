import { counted, defineStrings } from '@salon/frontend/strings';

export const stampStrings = defineStrings({
  sheet: { en: 'Stamp sheet', ja: 'スタンプ台紙' },
  thisMonth: {
    en: (count: number) => (count === 1 ? `${count} stamp this month` : `${count} stamps this month`),
    ja: (count: number) => `今月のスタンプ ${count}個`,
  },
  stamps: { en: (count: number) => counted(count, 'stamp'), ja: (count: number) => `スタンプ${count}個` },
  stamp: {
    en: (store: string, day: string) => `Stamp from ${store}, ${day}`,
    ja: (store: string, day: string) => `${store}のスタンプ（${day}）`,
  },
  entered: { en: "You are in this month's draw.", ja: '今月の抽選に参加しています。' },
  notEntered: {
    en: "One stamp enters you in this month's draw.",
    ja: 'スタンプ1個で今月の抽選に参加できます。',
  },
  pastMonths: { en: 'Past months', ja: 'これまでの月' },
  pending: { en: 'Pending', ja: '結果待ち' },
  won: { en: 'Won', ja: '当選' },
  lost: { en: 'Lost', ja: '落選' },
  sealed: { en: 'Your next stamp opens the result.', ja: '次のスタンプで結果が開きます。' },
  notDrawn: { en: 'The draw has not been held yet.', ja: '抽選はまだ行われていません。' },
  resultReady: { en: 'A result is ready to open', ja: '抽選結果が届いています' },
  drawOf: { en: (month: string) => `Draw of ${month}`, ja: (month: string) => `${month}の抽選` },
  opening: { en: 'Opening your result…', ja: '結果を開いています…' },
  youWon: { en: 'You won!', ja: '当選しました！' },
  youLost: { en: 'Not this time', ja: '今回ははずれでした' },
  tryAgain: { en: 'Thank you for taking part.', ja: 'ご参加ありがとうございました。' },
  voucher: { en: (month: string) => `Voucher · ${month}`, ja: (month: string) => `引換券・${month}` },
  voucherQr: { en: 'QR code of the voucher', ja: '引換券のQRコード' },
  showVoucher: {
    en: (at: string) => `Show this at the counter before ${at}.`,
    ja: (at: string) => `${at}までに店頭でご提示ください。`,
  },
  voucherRedeemed: { en: (date: string) => `Redeemed on ${date}`, ja: (date: string) => `${date}に引換済み` },
  voucherExpired: {
    en: (date: string) => `The voucher expired on ${date}`,
    ja: (date: string) => `引換券は${date}に期限切れ`,
  },
  winners: { en: (count: number) => counted(count, 'winner'), ja: (count: number) => `${count}名` },
  rules: {
    en: 'Your first stamp of the month enters you once, and you can win one prize. Your scores have no effect on the draw, so say what you think.',
    ja: 'その月にスタンプがある方は全員1口で参加し、当選は1人1つまでです。評価は抽選に影響しません。率直にお答えください。',
  },
});
