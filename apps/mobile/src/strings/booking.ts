import { defineStrings } from '@salon/frontend/strings';

export const bookingStrings = defineStrings({
  book: { en: 'Book a time', ja: '時間を予約' },
  bookAt: { en: (time: string) => `Book ${time}`, ja: (time: string) => `${time}に予約する` },
  day: { en: 'Day', ja: '日付' },
  time: { en: 'Time', ja: '時刻' },
  full: { en: (time: string) => `${time} (full)`, ja: (time: string) => `${time} 満員` },
  promise: {
    en: 'We join the line for you at the right moment, so nobody is passed. It is not an appointment: about 85 times in 100 you sit down within 10 minutes of your time, after about a third of a walk-in’s wait.',
    ja: 'ちょうどよいタイミングで、代わりに順番を取ります。割り込みはなく、時刻のお約束ではありません。約85%の方が予約時刻の前後10分以内に着席でき、店内の待ち時間は店頭受付の約3分の1です。',
  },
  none: { en: 'No time can be booked', ja: '予約できる時間がありません' },
  noneAdvice: {
    en: 'This store takes no bookings in the next 7 days. You can still walk in when it is open.',
    ja: 'この店舗は今後7日間の予約を受け付けていません。営業時間内は店頭で受付できます。',
  },
  booked: { en: 'Booked time', ja: '予約時刻' },
  numberFollows: {
    en: 'Your number appears here when we have joined the line for you.',
    ja: '順番を取ると、ここに受付番号が表示されます。',
  },
  move: { en: 'Change the time', ja: '時間を変更' },
  moveTo: { en: (time: string) => `Move to ${time}`, ja: (time: string) => `${time}に変更する` },
  cancel: { en: 'Cancel booking', ja: '予約を取り消す' },
  cancelQuestion: { en: 'Cancel your booking?', ja: '予約を取り消しますか？' },
  keep: { en: 'Keep my booking', ja: '予約を残す' },
  gaveUp: { en: 'Booking cancelled', ja: '予約を取り消しました' },
  dropped: { en: 'The store could not take your booking', ja: 'ご予約をお受けできませんでした' },
  closedThen: { en: 'It is closed at that time.', ja: 'その時間は営業していません。' },
  bookAgain: { en: 'Book another time', ja: '別の時間を予約' },
  earlyQuestion: { en: 'Join the line now?', ja: '今すぐ受付しますか？' },
  earlyMessage: {
    en: 'You take the next number, in place of your booked time.',
    ja: '予約の代わりに、列の最後の番号をお取りします。',
  },
  isBooked: { en: 'Booked', ja: '予約済み' },
  yours: { en: 'Your booking', ja: 'ご予約' },
});
