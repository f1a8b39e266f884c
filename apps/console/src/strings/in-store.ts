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
  paused: { en: 'Admissions are paused', ja: '受付を一時停止しています' },
  onHold: { en: 'On hold', ja: 'ご不在' },
  chair: { en: (chair: number) => `Chair ${chair}`, ja: (chair: number) => `${chair}番席` },
});

export const boardStrings = defineStrings({
  nowCalling: { en: 'Now calling', ja: 'お呼び出し' },
  nowServing: { en: 'Now serving', ja: 'ご案内中' },
  next: { en: 'Next', ja: 'お待ちの番号' },
  fromHome: { en: 'Checked in from home', ja: 'アプリで受付済み' },
  allowSound: { en: 'Tap for sound', ja: 'タップして音を出す' },
  spoken: {
    en: (number: number, chair: number | null) =>
      `Number ${number}${chair ? `, to chair ${chair}` : ''}, please.`,
    ja: (number: number, chair: number | null) =>
      `${number}番のお客様、${chair ? `${chair}番の席へ` : ''}どうぞ。`,
  },
});

export const closingStrings = defineStrings({
  closeNow: { en: 'Close now', ja: '今すぐ閉店' },
  closeStore: { en: 'Close the store', ja: '閉店する' },
  reopen: { en: 'Reopen', ja: '営業を再開' },
  reopened: { en: 'The store is open again', ja: '営業を再開しました' },
  effect: {
    en: 'The kiosk and the app admit nobody until you reopen or the day ends.',
    ja: '再開するか営業日が終わるまで、発券機とアプリの受付を止めます。',
  },
  reason: { en: 'Reason, shown to customers', ja: '理由（お客様に表示されます）' },
  inLine: { en: (count: number) => `${count} in line`, ja: (count: number) => `お待ちの${count}人` },
  serve: { en: 'Serve them', ja: 'カットする' },
  tell: { en: 'Cancel their places, and tell them why', ja: '取り消して、理由をお知らせする' },
  closed: { en: (reason: string) => `Closed: ${reason}`, ja: (reason: string) => `閉店中：${reason}` },
});

export const counterStrings = defineStrings({
  next: { en: 'Next', ja: '次の方' },
  not_here: { en: 'Not here', ja: 'いない' },
  done: { en: 'Done', ja: '終了' },
  break: { en: 'Break', ja: '休憩' },
  takes: { en: (number: number) => `Number ${number}`, ja: (number: number) => `${number}番` },
  nobodyToCall: { en: 'Nobody to call', ja: '呼べる方はいません' },
  free: { en: 'Free', ja: '空席' },
  off: { en: 'Not in use', ja: '未使用' },
  onBreak: { en: 'On a break', ja: '休憩中' },
  shownChairs: { en: 'Chairs on this device', ja: 'この端末に表示する席' },
  allChairs: { en: 'All chairs', ja: 'すべての席' },
  whichIsYours: { en: 'Which chair is yours?', ja: '担当の席はどれですか？' },
  whichChair: {
    en: (number: number) => `Start ${number} in which chair?`,
    ja: (number: number) => `${number}番をどの席で始めますか？`,
  },

  line: { en: 'Line', ja: '順番待ち' },
  inChair: { en: 'In the chair', ja: 'カット中' },
  bookings: { en: 'Booked times', ja: 'このあとの時間指定' },
  ended: { en: 'Just ended', ja: '終了' },
  nobodyWaiting: { en: 'Nobody is waiting.', ja: 'お待ちの方はいません。' },
  call: { en: 'Call', ja: '呼び出し' },
  absent: { en: 'Absent', ja: '不在' },
  arrive: { en: 'Arrived', ja: '到着' },
  start: { en: 'Start', ja: '開始' },
  finish: { en: 'Finish', ja: '完了' },
  remove: { en: 'Remove', ja: '取消' },
  undo: { en: 'Undo', ja: '元に戻す' },
  waiting: { en: (minutes: number) => `Waiting ${minutes} min`, ja: (minutes: number) => `待ち${minutes}分` },
  due: { en: (time: string) => `Due ${time}`, ja: (time: string) => `${time}到着予定` },
  called: { en: 'Called', ja: '呼び出し中' },
  returned: { en: 'Back, goes next', ja: '到着済み・次に案内' },
  held: { en: (minutes: number) => `${minutes} min left`, ja: (minutes: number) => `残り${minutes}分` },
  cutting: { en: (minutes: number) => `${minutes} min`, ja: (minutes: number) => `${minutes}分経過` },
  finished: { en: 'Finished', ja: '完了' },
  missed: { en: 'Missed', ja: '不在で取消' },
  cancelled: { en: 'Cancelled', ja: '取消済み' },
  gaveUp: { en: 'Gave up their place', ja: 'お客様が取消' },
  app: { en: 'App check-in', ja: 'アプリ受付' },
  booked: { en: 'Booked', ja: '時間指定' },
  here: { en: 'has arrived', ja: '到着済み' },
  child: { en: 'child', ja: 'お子さま' },
  party: { en: (numbers: string) => `with ${numbers}`, ja: (numbers: string) => `${numbers}番と同伴` },
  people: { en: (count: number) => counted(count, 'person', 'people'), ja: (count: number) => `${count}名` },

  stylists: { en: 'Stylists on duty', ja: '稼働スタイリスト' },
  pause: { en: 'Pause admissions', ja: '受付を停止' },
  resume: { en: 'Resume admissions', ja: '受付を再開' },
  newTicket: { en: 'New ticket', ja: '発券' },
  notIssued: { en: 'This store can issue no more tickets.', ja: 'この店舗ではこれ以上発券できません。' },
  deactivated: {
    en: 'This store is deactivated, so it can issue no tickets.',
    ja: 'この店舗は停止中のため、発券できません。',
  },
  admissionEnded: {
    en: (time: string) => `Last admission was at ${time}. Only the counter issues tickets now.`,
    ja: (time: string) => `最終受付（${time}）を過ぎました。発券はカウンターでのみ行えます。`,
  },
  offline: {
    en: 'No connection. Keep working, and issue tickets here.',
    ja: '接続できません。そのまま操作と発券ができます。',
  },
  unsent: {
    en: (count: number) =>
      `No connection. Keep working: ${counted(count, 'tap')} will be sent when it is back.`,
    ja: (count: number) => `接続できません。そのまま操作できます。${count}件は復旧後に送信します。`,
  },
  unfit: {
    en: (numbers: string) =>
      `A tap on ${numbers} changed nothing, as the line had already moved on. Check the list.`,
    ja: (numbers: string) =>
      `${numbers}番への操作は、すでに状況が変わっていたため反映されませんでした。一覧を確認してください。`,
  },
  ok: { en: 'OK', ja: '確認' },
  scanned: {
    en: (chair: number) => `Scanned, and started in chair ${chair}.`,
    ja: (chair: number) => `読み取って、${chair}番席で開始しました。`,
  },
  notInLine: {
    en: (number: string) => `Number ${number} is no longer waiting.`,
    ja: (number: string) => `${number}番はすでに順番待ちではありません。`,
  },
  notATicket: {
    en: "That is not one of today's tickets at this store.",
    ja: 'この店舗の本日のチケットではありません。',
  },
});
