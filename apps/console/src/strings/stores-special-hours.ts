import { defineStrings } from '@salon/frontend/strings';

export const specialHoursStrings = defineStrings({
  description: {
    en: 'Holidays and other dates on which a store’s hours differ from its week.',
    ja: '年末年始など、通常と営業時間が異なる日です。',
  },
  add: { en: 'Add special hours', ja: '特別営業時間を追加' },
  none: { en: 'No special hours to come', ja: '今後の特別営業時間はありません' },
  noneHint: {
    en: 'Add a holiday for one store or many at once.',
    ja: '1店舗にも複数の店舗にも、まとめて休業日を登録できます。',
  },
  date: { en: 'Date', ja: '日付' },
  hours: { en: 'Hours', ja: '営業時間' },
  closed: { en: 'Closed', ja: '休業' },
  closedAllDay: { en: 'Closed all day', ja: '終日休業' },
  andMore: {
    en: (named: string, count: number) => `${named} and ${count} more`,
    ja: (named: string, count: number) => `${named} ほか${count}店舗`,
  },
  last: { en: 'Until (optional)', ja: '終了日（任意）' },
  chooseStores: { en: 'Choose a store', ja: '店舗を選んでください' },
  chooseDate: { en: 'Choose a date', ja: '日付を選んでください' },
  lastInvalid: {
    en: (days: number) => `Choose a later date, within ${days} days`,
    ja: (days: number) => `${days}日以内の、開始日より後の日付を選んでください`,
  },
  bookingsTold: {
    en: 'Customers who have booked a time that is now closed are told.',
    ja: '休業になる時間を予約しているお客様には通知されます。',
  },
  remove: { en: 'Remove', ja: '削除' },
  removeOne: {
    en: (day: string) => `Remove the special hours of ${day}`,
    ja: (day: string) => `${day}の特別営業時間を削除`,
  },
  backToUsual: {
    en: (stores: string) => `The usual hours will apply on this day: ${stores}.`,
    ja: (stores: string) => `この日は通常の営業時間に戻ります：${stores}`,
  },
});
