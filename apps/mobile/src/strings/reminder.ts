import { defineStrings } from '@salon/frontend/strings';

export const reminderStrings = defineStrings({
  lastCut: { en: 'Last cut', ja: '前回のカット' },
  today: { en: 'Today', ja: '今日' },
  dayAgo: {
    en: (day: string, count: number) =>
      count === 1 ? `${day} (${count} day ago)` : `${day} (${count} days ago)`,
    ja: (day: string, count: number) => `${day}・${count}日前`,
  },
  interval: { en: 'Cut interval', ja: 'カットの周期' },
  days: { en: (count: number) => `${count} days`, ja: (count: number) => `${count}日` },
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
  daysToGo: {
    en: (count: number) => (count === 1 ? `${count} day to go` : `${count} days to go`),
    ja: (count: number) => `あと${count}日`,
  },
  daysOver: {
    en: (count: number) => (count === 1 ? `${count} day overdue` : `${count} days overdue`),
    ja: (count: number) => `予定日から${count}日`,
  },
  unknown: {
    en: 'Choose your last cut, or scan a ticket, to see when the next is due.',
    ja: '前回のカットを選ぶかチケットを読み取ると、次の予定日がわかります。',
  },
  findQuietTime: { en: 'Find a quiet time', ja: '空いている時間を見る' },
});
