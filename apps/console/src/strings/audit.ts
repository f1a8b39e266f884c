import { defineStrings } from '@salon/frontend/strings';

export const auditStrings = defineStrings({
  intro: {
    en: 'Every change that an operator made, newest first.',
    ja: '運営メンバーが行ったすべての変更を、新しい順に表示します。',
  },
  searchHint: { en: 'A person, store, action or value', ja: '人・店舗・操作・値' },
  when: { en: 'When, and who', ja: '日時・操作した人' },
  what: { en: 'What', ja: '操作' },
  details: { en: 'Details', ja: '詳細' },
  show: { en: 'Show', ja: '表示' },
  stores: { en: 'Stores', ja: '店舗' },
  field: { en: 'Field', ja: '項目' },
  before: { en: 'Before', ja: '変更前' },
  after: { en: 'After', ja: '変更後' },
  yes: { en: 'Yes', ja: 'はい' },
  no: { en: 'No', ja: 'いいえ' },
  more: { en: (count: number) => `and ${count} more`, ja: (count: number) => `ほか${count}件` },
  newer: { en: 'Newer', ja: '新しい履歴' },
  older: { en: 'Older', ja: '古い履歴' },
  empty: { en: 'Nothing has been changed yet', ja: 'まだ変更はありません' },
  noMatch: { en: 'No change matches', ja: '該当する履歴はありません' },
});
