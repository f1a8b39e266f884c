import { defineStrings } from '@salon/frontend/strings';

export const ticketStrings = defineStrings({
  signInReason: {
    en: 'Sign in to rate your visits and collect stamps.',
    ja: 'ログインすると、アンケートに答えてスタンプを集められます。',
  },
  scan: { en: 'Scan ticket', ja: 'チケットを読み取る' },
  stepScan: { en: 'Scan your ticket', ja: '読み取る' },
  stepRate: { en: 'Rate it in five taps', ja: '5問に回答' },
  stepStamp: { en: 'Get a stamp', ja: 'スタンプ獲得' },
  earlier: { en: 'Earlier visits', ja: 'これまでの来店' },
  forMe: { en: 'For me', ja: '自分のカット' },
  forChild: { en: 'For a child', ja: '子どものカット' },
  waiting: { en: 'Waiting', ja: '回答待ち' },
  open: { en: 'Open', ja: '回答受付中' },
  answered: { en: 'Answered', ja: '回答済み' },
  expired: { en: 'Expired', ja: '期限切れ' },
  opensIn: { en: 'Survey opens in', ja: 'アンケート開始まで' },
  opensInSpoken: {
    en: (count: number) => `Survey opens in ${count} min`,
    ja: (count: number) => `アンケート開始まで${count}分`,
  },
  daysLeft: {
    en: (count: number) => (count === 1 ? `${count} day left to answer` : `${count} days left to answer`),
    ja: (count: number) => `回答期限まであと${count}日`,
  },
  hoursLeft: {
    en: (count: number) => (count === 1 ? `${count} hour left to answer` : `${count} hours left to answer`),
    ja: (count: number) => `回答期限まであと${count}時間`,
  },
  lastHour: { en: 'Under an hour left to answer', ja: '回答期限まで1時間を切りました' },
  start: { en: 'Start survey', ja: 'アンケートに答える' },
  answerKept: {
    en: 'Your answer is saved on this device. The stamp follows once it has been sent.',
    ja: '回答は端末に保存されています。送信でき次第、スタンプが押されます。',
  },
  scanKept: {
    en: (barcode: string) =>
      `${barcode} is saved, and will be sent when there is a connection. It must arrive today.`,
    ja: (barcode: string) => `${barcode} を保存しました。接続でき次第送信します。本日中の送信が必要です。`,
  },
  sendNow: { en: 'Send now', ja: '今すぐ送信' },
  scanRefused: {
    en: (barcode: string, reason: string) => `${barcode} was not accepted. ${reason}`,
    ja: (barcode: string, reason: string) => `${barcode} は受け付けられませんでした。${reason}`,
  },
  answerRefused: {
    en: (reason: string) => `Your answer was not accepted. ${reason}`,
    ja: (reason: string) => `回答は受け付けられませんでした。${reason}`,
  },
  aim: {
    en: 'Point the camera at the barcode or QR on your ticket.',
    ja: 'チケットのバーコードかQRコードを枠に合わせてください。',
  },
  cameraDenied: {
    en: 'The camera is turned off for this app. Allow it, or type the barcode below.',
    ja: 'カメラの使用が許可されていません。許可するか、下にバーコードを入力してください。',
  },
  cameraFailed: {
    en: 'The camera did not start. Type the barcode below.',
    ja: 'カメラを起動できません。下にバーコードを入力してください。',
  },
  barcode: { en: 'Barcode', ja: 'バーコード' },
  barcodeHint: {
    en: 'Or type it as printed, such as S01-20270105-7',
    ja: '印字どおりの入力もできます（例：S01-20270105-7）',
  },
  next: { en: 'Continue', ja: '次へ' },
  ticketRead: { en: 'Visit ticket', ja: '来店チケット' },
  whoFor: { en: 'Who is this cut for?', ja: 'どなたのカットですか？' },
  childAge: { en: "Child's age band", ja: 'お子さまの年代' },
  namesStay: {
    en: 'Only the age band is sent, never a name.',
    ja: '送信されるのは年代のみで、名前は送信されません。',
  },
  addTicket: { en: 'Add ticket', ja: 'チケットを登録' },
  another: { en: 'Scan another ticket', ja: '別のチケットを読み取る' },
  scanKeptForServer: {
    en: (barcode: string) =>
      `${barcode} is saved. The server has a fault, so it will be sent again shortly. It must arrive today.`,
    ja: (barcode: string) =>
      `${barcode} を保存しました。サーバーに問題があるため、まもなく再送信します。本日中の送信が必要です。`,
  },
  forName: { en: (name: string) => `For ${name}`, ja: (name: string) => `${name}さんのカット` },
  change: { en: 'Change who it is for', ja: 'カットした方を変更' },
  changeKept: {
    en: 'Who the cut was for is saved on this device, and will be sent as soon as it can be.',
    ja: 'カットした方の変更を端末に保存しました。送信でき次第反映されます。',
  },
  changeRefused: {
    en: (reason: string) => `Who the cut was for could not be changed. ${reason}`,
    ja: (reason: string) => `カットした方を変更できませんでした。${reason}`,
  },
});
