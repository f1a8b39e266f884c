import { defineStrings } from '@salon/frontend/strings';
import { queueAlertStrings } from './queue-alert';

export const queueStrings = defineStrings({
  checkIn: { en: 'Check in', ja: '順番受付' },
  waitNow: { en: 'Wait if you join now', ja: '今受付した場合の待ち時間' },
  minutes: {
    en: (low: number, high: number) => `${low}–${high} min`,
    ja: (low: number, high: number) => `${low}〜${high}分`,
  },
  noWait: { en: 'Right away', ja: 'すぐご案内' },
  stylists: {
    en: (count: number) => (count === 1 ? `${count} stylist on duty` : `${count} stylists on duty`),
    ja: (count: number) => `スタイリスト${count}名`,
  },
  offline: { en: 'Check-in is unavailable offline.', ja: 'オフラインでは順番受付を利用できません。' },
  no_counter: {
    en: 'This store has no check-in. Walk in and take a ticket.',
    ja: 'この店舗は順番受付に対応していません。店頭で受付してください。',
  },
  store_closed: {
    en: 'Check-in opens when the store does.',
    ja: '順番受付は営業時間内にご利用いただけます。',
  },
  paused: { en: 'The store has paused check-in. Try again soon.', ja: '店舗が受付を一時停止しています。' },
  counter_offline: {
    en: "The store's counter is offline. You can still walk in.",
    ja: '店舗の端末と通信できません。店頭では受付できます。',
  },
  past_closing: {
    en: 'The wait would run past closing time.',
    ja: '閉店までにご案内できないため、受付を終了しました。',
  },
  line_full: { en: 'The line is full. Try again later.', ja: '満員のため受付を停止しています。' },
  suspended: {
    en: (when: string) =>
      `After three missed turns, check-in is paused for you until ${when}. You can still walk in.`,
    ja: (when: string) =>
      `ご不在が3回あったため、${when}まで順番受付を利用できません。店頭では受付できます。`,
  },

  signInReason: {
    en: 'Sign in to join the line from where you are.',
    ja: 'ログインすると、お店に行く前に順番を取れます。',
  },
  partySize: { en: 'People', ja: '人数' },
  people: {
    en: (count: number) => (count === 1 ? `${count} person` : `${count} people`),
    ja: (count: number) => `${count}名`,
  },
  onlyPerson: { en: 'Who is the cut for?', ja: 'カットする方' },
  person: { en: (place: number) => `Person ${place}`, ja: (place: number) => `${place}人目` },
  own: { en: 'Me', ja: '自分' },
  child: { en: 'A child', ja: 'お子さま' },
  youngChild: { en: 'A child under 10', ja: 'お子さま（10歳未満）' },
  teenager: { en: 'A child aged 10 to 19', ja: 'お子さま（10代）' },
  guest: { en: 'A guest', ja: 'お連れさま' },
  namesStay: { en: 'Names stay on this device.', ja: 'お名前は端末の外に送信されません。' },
  travel: { en: 'Travel time', ja: '移動時間' },
  travelHint: { en: 'We tell you when to leave.', ja: '出発の時間をお知らせします。' },
  atStore: { en: 'I am at the store', ja: '店舗にいます' },
  travelMinutes: { en: (count: number) => `${count} min`, ja: (count: number) => `${count}分` },
  tooFar: {
    en: 'Your turn may come before you arrive. A place is held for 10 minutes, so check in when you are closer.',
    ja: '到着前に順番が来るかもしれません。お取り置きは10分間のため、お店に近づいてからの受付がおすすめです。',
  },
  join: { en: 'Join the line', ja: '受付する' },

  place: { en: 'Place in line', ja: '順番待ち' },
  seePlace: { en: 'See my place in line', ja: '順番を確認する' },
  alreadyAt: {
    en: (store: string) => `You are in line at ${store}.`,
    ja: (store: string) => `${store}で受付済みです。`,
  },
  yourNumber: {
    en: (count: number) => (count === 1 ? `Your number` : `Your ${count} numbers`),
    ja: (count: number) => `受付番号（${count}名）`,
  },
  aheadLabel: { en: 'Ahead of you', ja: '前の人数' },
  waitLabel: { en: 'Wait', ja: '待ち時間' },
  nowServing: {
    en: (numbers: string) => `Now serving ${numbers}`,
    ja: (numbers: string) => `ご案内中 ${numbers}`,
  },
  ahead: { en: (count: number) => `${count} ahead of you`, ja: (count: number) => `あと${count}人` },
  next: queueAlertStrings.next,
  waiting: { en: 'In line', ja: '順番待ち中' },
  called: { en: "It's your turn", ja: 'お呼びしています' },
  held: { en: 'We called you', ja: 'お呼び出し済みです' },
  heldUntil: {
    en: (time: string) =>
      `Your place is held until ${time}. Tell the counter when you arrive, and you go next.`,
    ja: (time: string) =>
      `${time}までお取り置きします。到着後スタッフにお声がけいただくと、次にご案内します。`,
  },
  cutting: { en: 'In the chair', ja: 'カット中' },
  done: { en: 'Thank you for coming', ja: 'ご来店ありがとうございました' },
  missed: { en: 'Your turn was missed', ja: 'ご不在のため受付を取り消しました' },
  cancelled: { en: 'Cancelled', ja: '取り消し済み' },
  leaveNow: queueAlertStrings.leaveNow,
  leaveAt: {
    en: (time: string) => `Leave at about ${time}`,
    ja: (time: string) => `${time}ごろに出発してください`,
  },
  keepOpen: {
    en: 'Keep the app open: no notification can reach this device. If you miss your turn, it will not count against you.',
    ja: 'この端末には通知が届かないため、アプリを開いたままお待ちください。ご不在でも利用制限の対象にはなりません。',
  },
  lost: {
    en: 'No connection. Your place is kept, but this may be out of date.',
    ja: '接続できません。順番は有効ですが、表示が古い可能性があります。',
  },
  cancelCheckIn: { en: 'Cancel check-in', ja: '受付を取り消す' },
  cancelQuestion: { en: 'Give up your place?', ja: '受付を取り消しますか？' },
  cancelMessage: {
    en: 'If you check in again, you join the end of the line.',
    ja: 'もう一度受付すると、列の最後になります。',
  },
  giveUp: { en: 'Give up my place', ja: '取り消す' },
  keep: { en: 'Keep my place', ja: 'そのまま待つ' },
  toSurvey: { en: 'Go to my survey', ja: 'アンケートへ' },
  guestTicket: {
    en: (number: number) => `Ticket for number ${number}`,
    ja: (number: number) => `${number}番のチケット`,
  },
  guestAdvice: {
    en: 'Your guest can scan this today for a stamp of their own.',
    ja: 'お連れさまが本日中に読み取ると、ご自身のスタンプがもらえます。',
  },
  notInLine: { en: 'You are not in a line', ja: '順番待ちはしていません' },
  notInLineAdvice: {
    en: 'Choose a store on the map, and check in.',
    ja: 'マップで店舗を選んで受付してください。',
  },
  findStore: { en: 'Find a store', ja: '店舗を探す' },

  ticket: { en: 'Your ticket', ja: '受付チケット' },
  noTicket: { en: 'We cannot find this ticket', ja: 'チケットが見つかりません' },
  noTicketAdvice: {
    en: 'Scan the QR code again, or ask at the counter.',
    ja: 'QRコードを読み取り直すか、スタッフにお尋ねください。',
  },
  earnStamp: { en: 'Use this ticket for a stamp', ja: 'このチケットでスタンプをもらう' },
});
