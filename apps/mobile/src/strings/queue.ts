import { defineStrings } from '@salon/frontend/strings';

export const queueStrings = defineStrings({
  checkIn: { en: 'Check in', ja: '順番受付' },
  waitNow: { en: 'Wait if you join now', ja: '今受付した場合の待ち時間' },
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
  closed_now: {
    en: 'The store has stopped taking customers for today.',
    ja: '店舗が本日の受付を終了しました。',
  },
  past_last_admission: { en: "Today's last admission has passed.", ja: '本日の最終受付時刻を過ぎました。' },
  too_many_on_the_way: {
    en: 'Many people are on their way already. Try again soon, or walk in.',
    ja: 'オンライン受付が混み合っています。少し待ってお試しいただくか、店頭で受付してください。',
  },
  missed_too_often: {
    en: 'After three missed turns, check-in is paused for you. You can still walk in.',
    ja: 'ご不在が3回あったため、順番受付を利用できません。店頭では受付できます。',
  },
  time_full: {
    en: 'That time is full. Choose another.',
    ja: 'この時間は満員です。ほかの時間をお選びください。',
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
  namesStay: { en: 'Names are never sent.', ja: 'お名前は送信されません。' },
  travel: { en: 'Travel time', ja: '移動時間' },
  travelHint: {
    en: 'We tell you when to leave, and do not call you before you are due.',
    ja: '出発の時間をお知らせします。到着予定より前にはお呼びしません。',
  },
  atStore: { en: 'I am at the store', ja: '店舗にいます' },
  travelMinutes: { en: (count: number) => `${count} min`, ja: (count: number) => `${count}分` },
  join: { en: 'Join the line', ja: '受付する' },

  place: { en: 'Place in line', ja: '順番待ち' },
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
  here: { en: "I'm here", ja: '到着しました' },
  cutCard: { en: 'Cut card', ja: 'カットカード' },
  keepOpen: {
    en: 'Keep the app open: no alert from the store can reach this device.',
    ja: 'この端末には店舗からの通知が届かないため、アプリを開いたままお待ちください。',
  },
  lookHere: {
    en: 'No alert from the store can reach this device, so look here before you set out.',
    ja: 'この端末には店舗からの通知が届かないため、出発の前にこの画面をご確認ください。',
  },
  lateAlarms: {
    en: 'Android may hold "Leave now" back by up to an hour, unless this app may set alarms.',
    ja: '「アラームとリマインダー」を許可しないと、出発のお知らせが最大1時間遅れることがあります。',
  },
  allowAlarms: { en: 'Allow alarms', ja: 'アラームを許可する' },
  lost: {
    en: 'No connection. Your place is kept, but this may be out of date.',
    ja: '接続できません。順番は有効ですが、表示が古い可能性があります。',
  },
  notUpdated: {
    en: 'Could not update. Your place is kept, but this may be out of date.',
    ja: '更新できませんでした。順番は有効ですが、表示が古い可能性があります。',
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

  ticket: { en: 'Your ticket', ja: '受付チケット' },
  noTicket: { en: 'We cannot find this ticket', ja: 'チケットが見つかりません' },
  noTicketAdvice: {
    en: 'Scan the QR code again, or ask at the counter.',
    ja: 'QRコードを読み取り直すか、スタッフにお尋ねください。',
  },
  earnStamp: { en: 'Use this ticket for a stamp', ja: 'このチケットでスタンプをもらう' },
});
