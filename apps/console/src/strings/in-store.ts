import type { WaitRange } from '@salon/domain/line/wait-estimate';
import { counted, defineStrings } from '@salon/frontend/strings';

export const deviceKindStrings = defineStrings({
  counter: { en: 'Counter', ja: 'カウンター' },
  kiosk: { en: 'Kiosk', ja: '発券機' },
  board: { en: 'Wall board', ja: '案内ボード' },
});

export const inStoreStrings = defineStrings({
  notPaired: { en: 'This device is not paired', ja: 'この端末は未登録です' },
  pairAdvice: {
    en: 'In the console, open Devices and pair it. Then scan the QR code with this device, or paste its key here.',
    ja: 'コンソールの端末ページで登録し、表示されたQRコードをこの端末で読み取るか、キーを貼り付けてください。',
  },
  keyRefused: {
    en: 'That key is not valid, or was revoked.',
    ja: 'このキーは無効か、登録が解除されています。',
  },
  deviceKey: { en: 'Device key', ja: '端末キー' },
  pair: { en: 'Pair', ja: '登録' },
  connecting: { en: 'Connecting…', ja: '接続しています…' },
  otherLanguage: { en: '日本語', ja: 'English' },
  range: {
    en: ({ low, high }: WaitRange) => `${low}–${high} min`,
    ja: ({ low, high }: WaitRange) => `${low}〜${high}分`,
  },
  noWait: { en: 'Right away', ja: 'すぐご案内' },
  wait: { en: 'Wait', ja: '待ち時間' },
  waitingCount: { en: (count: number) => `${count} waiting`, ja: (count: number) => `${count}人待ち` },
  paused: { en: 'Admissions are paused', ja: '受付を一時停止しています' },
  offline: { en: 'No connection', ja: '接続できません' },

  takeTicket: { en: 'Take a ticket', ja: '番号札を取る' },
  askStaff: { en: 'Please ask a member of staff.', ja: 'スタッフにお声がけください。' },
  notIssued: {
    en: 'No ticket came. Tap again, or ask a member of staff.',
    ja: '発券できませんでした。もう一度タップするか、スタッフにお声がけください。',
  },
  yourNumber: { en: 'Your number', ja: '受付番号' },
  ahead: { en: (count: number) => `${count} ahead of you`, ja: (count: number) => `前に${count}人` },
  qr: { en: 'QR code of this ticket', ja: 'このチケットのQRコード' },
  barcode: { en: 'Barcode of this ticket', ja: 'このチケットのバーコード' },
  scanAdvice: {
    en: 'Scan to watch your place in line. Scan it in the app today for a stamp.',
    ja: '読み取ると順番を確認できます。本日中にアプリで読み取るとスタンプがもらえます。',
  },
  print: { en: 'Print', ja: '印刷' },
  done: { en: 'Done', ja: '完了' },

  nowCalling: { en: 'Now calling', ja: 'お呼び出し' },
  nowServing: { en: 'Now serving', ja: 'ご案内中' },
  next: { en: 'Next', ja: 'お待ちの番号' },
  onHold: { en: 'On hold', ja: 'ご不在' },
});

export const counterStrings = defineStrings({
  line: { en: 'Line', ja: '順番待ち' },
  inChair: { en: 'In the chair', ja: 'カット中' },
  ended: { en: 'Just ended', ja: '終了' },
  nobodyWaiting: { en: 'Nobody is waiting.', ja: 'お待ちの方はいません。' },
  nobodyInChair: { en: 'No cut is under way.', ja: 'カット中の方はいません。' },
  call: { en: 'Call', ja: '呼び出し' },
  absent: { en: 'Absent', ja: '不在' },
  arrive: { en: 'Arrived', ja: '到着' },
  start: { en: 'Start', ja: '開始' },
  finish: { en: 'Finish', ja: '完了' },
  remove: { en: 'Remove', ja: '取消' },
  undo: { en: 'Undo', ja: '元に戻す' },
  waiting: { en: (minutes: number) => `Waiting ${minutes} min`, ja: (minutes: number) => `待ち${minutes}分` },
  called: { en: 'Called', ja: '呼び出し中' },
  returned: { en: 'Back, goes next', ja: '到着済み・次に案内' },
  held: { en: (minutes: number) => `${minutes} min left`, ja: (minutes: number) => `残り${minutes}分` },
  cutting: { en: (minutes: number) => `${minutes} min`, ja: (minutes: number) => `${minutes}分経過` },
  done: { en: 'Finished', ja: '完了' },
  missed: { en: 'Missed', ja: '不在で取消' },
  cancelled: { en: 'Cancelled', ja: '取消済み' },
  app: { en: 'App check-in', ja: 'アプリ受付' },
  child: { en: 'child', ja: 'お子さま' },
  party: { en: (numbers: string) => `with ${numbers}`, ja: (numbers: string) => `${numbers}番と同伴` },
  away: {
    en: (minutes: number) => `${minutes} min journey`,
    ja: (minutes: number) => `移動${minutes}分`,
  },
  stylists: { en: 'Stylists on duty', ja: '稼働スタイリスト' },
  pause: { en: 'Pause admissions', ja: '受付を停止' },
  resume: { en: 'Resume admissions', ja: '受付を再開' },
  newTicket: { en: 'New ticket', ja: '発券' },
  unsent: {
    en: (count: number) =>
      `No connection. Keep working: ${counted(count, 'tap')} will be sent when it is back.`,
    ja: (count: number) => `接続できません。そのまま操作できます。${count}件は復旧後に送信します。`,
  },
  refused: {
    en: (number: number) => `Number ${number} had already left the line, so that tap was not applied.`,
    ja: (number: number) => `${number}番はすでに列にいないため、操作は反映されませんでした。`,
  },
  voucher: { en: 'Redeem a voucher', ja: '引換券を使う' },
  voucherCode: { en: 'Voucher code', ja: '引換券コード' },
  redeem: { en: 'Redeem', ja: '引き換える' },
  redeemed: {
    en: (prize: string) => `Redeemed: ${prize}`,
    ja: (prize: string) => `引き換えました：${prize}`,
  },
});
