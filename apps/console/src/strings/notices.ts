import { counted, defineStrings } from '@salon/frontend/strings';

export const noticesStrings = defineStrings({
  intro: {
    en: "Shown on the store's page, the customer's first screen, the kiosk and the wall board. A notice does not close a store: its hours do.",
    ja: '店舗ページ、アプリの最初の画面、発券機、案内ボードに表示されます。お知らせだけでは休業になりません。休業は営業時間で設定してください。',
  },
  newNotice: { en: 'New notice', ja: 'お知らせを作成' },
  editNotice: { en: 'Edit notice', ja: 'お知らせを編集' },
  text: { en: 'Text', ja: '本文' },
  where: { en: 'Where', ja: '表示する店舗' },
  someStores: { en: 'Chosen stores', ja: '選んだ店舗' },
  stores: { en: 'Stores', ja: '店舗' },
  noStore: { en: 'Choose at least one store', ja: '店舗を1つ以上選んでください' },
  storeCount: { en: (count: number) => counted(count, 'store'), ja: (count: number) => `${count}店舗` },
  starts: { en: 'Starts', ja: '開始日' },
  startTime: { en: 'Start time', ja: '開始時刻' },
  ends: { en: 'Ends', ja: '終了日' },
  endTime: { en: 'End time', ja: '終了時刻' },
  inZone: {
    en: (zone: string) => `Times are in ${zone}.`,
    ja: (zone: string) => `時刻は ${zone} の時刻です。`,
  },
  endsTooSoon: { en: 'The end must come after the start', ja: '終了は開始より後にしてください' },
  post: { en: 'Post', ja: '掲載する' },
  posted: { en: 'Posted', ja: '掲載しました' },
  showing: { en: 'Showing', ja: '掲載中' },
  coming: { en: 'Coming', ja: '掲載予定' },
  ended: { en: 'Ended', ja: '終了済み' },
  takeDown: { en: 'Take down', ja: '取り下げる' },
  takeDownTitle: { en: 'Take this notice down?', ja: 'このお知らせを取り下げますか？' },
  takenDown: { en: 'Taken down', ja: '取り下げました' },
  notYours: { en: 'An admin can change this one.', ja: 'このお知らせは管理者が変更できます。' },
  empty: { en: 'No notices', ja: 'お知らせはありません' },
  emptyHint: {
    en: 'Tell customers about a closure, new prices or a new store.',
    ja: '休業、料金の変更、新店舗などをお客様にお知らせできます。',
  },
});
