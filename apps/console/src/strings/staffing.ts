import { counted, defineStrings } from '@salon/frontend/strings';

export const staffingStrings = defineStrings({
  intro: {
    en: "The fewest stylists that meet your target, found by replaying the store's own arrivals and cut times of the last 8 weeks. It counts chairs at work, so cover breaks on top.",
    ja: '直近8週間の来店とカット時間を再現して、目標を満たす最少のスタイリスト数を求めます。稼働する席の数なので、休憩の交代要員は別に確保してください。',
  },
  share: { en: 'Target', ja: '目標' },
  shares: {
    en: (percent: number) =>
      ({ 50: 'Half', 80: 'Four in five', 90: 'Nine in ten' })[percent] ?? `${percent}%`,
    ja: (percent: number) => `${percent}%のお客様`,
  },
  waitUnder: { en: 'Wait under', ja: '待ち時間' },
  under: { en: (minutes: number) => `${minutes} minutes`, ja: (minutes: number) => `${minutes}分未満` },
  hoursPlanned: { en: 'Stylist hours planned', ja: '計画の延べ時間（週）' },
  hoursWorked: { en: 'Hours that chairs worked', ja: '実績の延べ時間（週）' },
  seats: { en: 'Seats', ja: '席数' },
  week: { en: 'Stylists by weekday and hour', ja: '曜日・時間帯ごとのスタイリスト数' },
  weekHint: {
    en: 'The small figures are the chairs that really worked. Choose a day to see its waits.',
    ja: '小さい数字は実際に稼働した席の数です。曜日を選ぶと待ち時間を表示します。',
  },
  weekday: { en: 'Day', ja: '曜日' },
  closed: { en: 'Closed', ja: '定休日' },
  tooFewDays: {
    en: (days: number, needed: number) => `Too little history: ${days} of the ${needed} days that it needs`,
    ja: (days: number, needed: number) => `履歴が足りません（必要な${needed}日のうち${days}日）`,
  },
  expected: {
    en: (percent: number, minutes: number, days: number) =>
      `In the replay of ${counted(days, 'day')}, ${percent}% wait under ${minutes} minutes. The plan aims above the target, since no week repeats the last.`,
    ja: (percent: number, minutes: number, days: number) =>
      `${days}日分の再現では、${percent}%のお客様の待ち時間が${minutes}分未満です。週ごとのばらつきに備えて、目標より余裕を持たせています。`,
  },
  tooFewSeats: {
    en: (weekdays: string) =>
      `${weekdays}: the store's seats cannot meet this target. The plan shows the best that they can do.`,
    ja: (weekdays: string) =>
      `${weekdays}：席数が足りず、目標を満たせません。今の席数での最善の配置を表示しています。`,
  },
  hour: { en: 'Hour', ja: '時間帯' },
  stylists: { en: 'Stylists', ja: 'スタイリスト' },
  worked: { en: 'Chairs that worked', ja: '実績の席数' },
  wait: {
    en: (percent: number) => `${percent}% wait at most`,
    ja: (percent: number) => `${percent}%の人の待ち時間`,
  },
  oneMore: { en: 'With one more', ja: '1人増やすと' },
  oneFewer: { en: 'With one fewer', ja: '1人減らすと' },
  tooLittle: { en: 'Too little history for a plan', ja: '計画に必要な履歴が足りません' },
  tooLittleHint: {
    en: (days: number, cuts: number, timed: number) =>
      `A plan needs ${days} of a weekday on the store's counter, and ${cuts} timed cuts (it has ${timed}). Next times a cut, and so do Start and Finish.`,
    ja: (days: number, cuts: number, timed: number) =>
      `カウンターでの記録が同じ曜日で${days}日分と、時間を計れたカットが${cuts}件必要です（現在${timed}件）。「次の方」または「開始」と「完了」で時間を計れます。`,
  },
});
