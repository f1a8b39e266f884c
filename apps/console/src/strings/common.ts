import { defineStrings } from '@salon/frontend/strings';

export const commonStrings = defineStrings({
  console: { en: 'Operator console', ja: '運営コンソール' },
  demo: { en: 'Demo: made-up data', ja: 'デモ：架空のデータ' },
  loading: { en: 'Loading', ja: '読み込み中' },
  retry: { en: 'Try again', ja: '再試行' },
  cancel: { en: 'Cancel', ja: 'キャンセル' },
  close: { en: 'Close', ja: '閉じる' },
  save: { en: 'Save', ja: '保存' },
  saved: { en: 'Saved', ja: '保存しました' },
  discardTitle: { en: 'Discard your changes?', ja: '変更を破棄しますか？' },
  discardBody: { en: 'What you typed has not been saved.', ja: '入力した内容はまだ保存されていません。' },
  discard: { en: 'Discard', ja: '破棄する' },
  search: { en: 'Search', ja: '検索' },
  exportCsv: { en: 'Export CSV', ja: 'CSVを書き出す' },
  language: { en: 'Language', ja: '言語' },
  inLanguage: {
    en: (label: string, language: string) => `${label} (${language})`,
    ja: (label: string, language: string) => `${label}（${language}）`,
  },
  sameAsAbove: { en: 'Optional: the text above is used', ja: '任意：空欄なら上の内容を表示' },
  store: { en: 'Store', ja: '店舗' },
  storeSearchHint: { en: 'Name or code', ja: '店名またはコード' },
  noStoreFound: { en: 'No store matches', ja: '該当する店舗はありません' },
  allStores: { en: 'All stores', ja: '全店舗' },
  noActiveStores: { en: 'No store is open to customers', ja: '公開中の店舗はありません' },
  addStores: {
    en: 'Add, import or activate one, and place it on the map.',
    ja: '店舗を追加・取り込み・再開し、地図上の位置を設定してください。',
  },
  storesInactive: { en: 'None of your stores is active', ja: '担当店舗は休止中です' },
  askToActivate: {
    en: (codes: string) =>
      `${codes}: deactivated, or not yet on the map. An admin can change that, or give you another store.`,
    ja: (codes: string) =>
      `${codes} は休止中か、地図上の位置が未設定です。再開や担当の変更は管理者に依頼してください。`,
  },
  edit: { en: 'Edit', ja: '編集' },
  tooLong: {
    en: (characters: number) => `At most ${characters} characters, in each language`,
    ja: (characters: number) => `各言語${characters}文字以内で入力してください`,
  },
  required: { en: 'Fill this in', ja: '入力してください' },
  previousPage: { en: 'Previous page', ja: '前のページ' },
  nextPage: { en: 'Next page', ja: '次のページ' },
  page: { en: (page: number) => `Page ${page}`, ja: (page: number) => `${page}ページ` },
  rowRange: {
    en: (first: number, last: number, total: number) => `${first}–${last} of ${total}`,
    ja: (first: number, last: number, total: number) => `${total}件中 ${first}〜${last}件`,
  },
});
