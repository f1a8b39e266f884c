import { defineStrings } from '@salon/frontend/strings';
import { queueAlertStrings } from './queue-alert';

export const standingStrings = defineStrings({
  waiting: { en: 'In line', ja: '順番待ち中' },
  next: queueAlertStrings.next,
  leave_now: queueAlertStrings.leaveNow,
  leaveAt: {
    en: (time: string) => `Leave at about ${time}`,
    ja: (time: string) => `${time}ごろに出発してください`,
  },
  called: { en: "It's your turn", ja: 'お呼びしています' },
  toChair: {
    en: (chair: number) => `Go to chair ${chair}.`,
    ja: (chair: number) => `${chair}番の席へどうぞ。`,
  },
  held: { en: 'We called you', ja: 'お呼び出し済みです' },
  heldUntil: {
    en: (time: string) => `Your place is held until ${time}. Say when you arrive, and you go next.`,
    ja: (time: string) => `${time}までお取り置きします。到着をお知らせいただくと、次にご案内します。`,
  },
  in_chair: { en: 'In the chair', ja: 'カット中' },
  done: { en: 'Thank you for coming', ja: 'ご来店ありがとうございました' },
  missed: { en: 'Your turn was missed', ja: 'ご不在のため受付を取り消しました' },
  cancelled: { en: 'Cancelled', ja: '取り消し済み' },
  store_closed: { en: 'The store has closed', ja: '本日の営業は終了しました' },
  calledOff: {
    en: 'Do not set out without asking the store. This does not count as a missed turn.',
    ja: 'ご来店の前に店舗へご確認ください。ご不在の扱いにはなりません。',
  },
  closedOnYou: {
    en: (why: string) =>
      `${why} We are sorry. Your place is cancelled, and does not count as a missed turn.`.trim(),
    ja: (why: string) => `${why}申し訳ありません。受付は取り消されました。ご不在の扱いにはなりません。`,
  },

  full_for_today: { en: 'It can take nobody more today.', ja: '本日は満員となりました。' },
  short_of_staff: { en: 'It is short of staff.', ja: 'スタッフが不足しています。' },
  equipment: { en: 'It has a fault with its equipment.', ja: '設備に不具合が生じました。' },
  weather: { en: 'The weather is too bad.', ja: '悪天候のため休業します。' },
  emergency: { en: 'It has an emergency.', ja: '緊急の事情が生じました。' },
});
