import { defineStrings } from './translate';

export const reminderStrings = defineStrings('reminder', {
  lastCut: { en: 'Last cut', ja: '前回のカット' },
  today: { en: 'Today', ja: '今日' },
  dayAgo: {
    en: { one: '{{day}} ({{count}} day ago)', other: '{{day}} ({{count}} days ago)' },
    ja: '{{day}}・{{count}}日前',
  },
  interval: { en: 'Cut interval', ja: 'カットの周期' },
  days: { en: '{{count}} days', ja: '{{count}}日' },
  toggle: { en: 'Reminder', ja: 'リマインダー' },
  atTen: { en: 'At 10:00 on the day that a cut is due', ja: 'カットの予定日の10:00にお知らせします' },
  inApp: {
    en: 'Shown when you open the app, from 10:00 on the day',
    ja: '予定日の10:00以降、アプリを開くと表示されます',
  },
  needsLastCut: { en: 'Choose the last cut to start it', ja: '前回のカットを選ぶと開始します' },
  needsPermission: { en: 'Notification permission is needed', ja: '通知の許可が必要です' },
  allow: { en: 'Allow notifications', ja: '通知を許可する' },
  nextCut: { en: 'Next cut', ja: '次のカット' },
  daysToGo: { en: { one: '{{count}} day to go', other: '{{count}} days to go' }, ja: 'あと{{count}}日' },
  daysOver: {
    en: { one: '{{count}} day overdue', other: '{{count}} days overdue' },
    ja: '予定日から{{count}}日',
  },
  unknown: {
    en: 'Choose your last cut, or scan a ticket, to see when the next is due.',
    ja: '前回のカットを選ぶかチケットを読み取ると、次の予定日がわかります。',
  },
  findQuietTime: { en: 'Find a quiet time', ja: '空いている時間を見る' },
});
