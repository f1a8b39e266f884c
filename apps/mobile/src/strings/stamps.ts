import { defineStrings } from './translate';

export const stampStrings = defineStrings('stamps', {
  sheet: { en: 'Stamp sheet', ja: 'スタンプ台紙' },
  thisMonth: {
    en: { one: '{{count}} stamp this month', other: '{{count}} stamps this month' },
    ja: '今月のスタンプ {{count}}個',
  },
  stamps: { en: { one: '{{count}} stamp', other: '{{count}} stamps' }, ja: 'スタンプ{{count}}個' },
  stamp: { en: 'Stamp from {{store}}, {{day}}', ja: '{{store}}のスタンプ（{{day}}）' },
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
  monthlyDraw: { en: 'Monthly draw', ja: '毎月の抽選' },
  drawOf: { en: 'Draw of {{month}}', ja: '{{month}}の抽選' },
  opening: { en: 'Opening your result…', ja: '結果を開いています…' },
  youWon: { en: 'You won!', ja: '当選しました！' },
  youLost: { en: 'Not this time', ja: '今回ははずれでした' },
  tryAgain: { en: 'Every month is a new draw.', ja: '抽選は毎月あります。' },
  voucher: { en: 'Voucher · {{month}}', ja: '引換券・{{month}}' },
  voucherQr: { en: 'QR code of the voucher', ja: '引換券のQRコード' },
  showVoucher: { en: 'Show this at the counter before {{at}}.', ja: '{{at}}までに店頭でご提示ください。' },
  voucherRedeemed: { en: 'Redeemed on {{date}}', ja: '{{date}}に引換済み' },
  voucherExpired: { en: 'The voucher expired on {{date}}', ja: '引換券は{{date}}に期限切れ' },
  winners: { en: { one: '{{count}} winner', other: '{{count}} winners' }, ja: '{{count}}名' },
  noPrizes: {
    en: "This month's prizes have not been announced yet.",
    ja: '今月の賞品はまだ発表されていません。',
  },
  rules: {
    en: 'Your first stamp of the month enters you once, and you can win one prize. Your scores have no effect on the draw, so say what you think.',
    ja: 'その月にスタンプがある方は全員1口で参加し、当選は1人1つまでです。評価は抽選に影響しません。率直にお答えください。',
  },
});
