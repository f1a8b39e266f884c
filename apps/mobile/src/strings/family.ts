import { defineStrings } from '@salon/frontend/strings';

export const familyStrings = defineStrings({
  empty: { en: 'Nobody here yet', ja: 'まだ登録がありません' },
  advice: {
    en: 'Each person has their own charts, last cut and reminder. Names are never sent to the chain.',
    ja: '一人ずつカルテ・前回のカット・リマインダーを持てます。名前がお店に送信されることはありません。',
  },
  add: { en: 'Add a person', ja: '家族を追加' },
  edit: { en: (name: string) => `Edit ${name}`, ja: (name: string) => `${name}を編集` },
  name: { en: 'Name', ja: '名前' },
  nameHint: { en: 'A nickname will do.', ja: 'ニックネームでも構いません。' },
  nameMissing: { en: 'Enter a name.', ja: '名前を入力してください。' },
  nameTaken: {
    en: 'Someone has this name already. Add a word that tells them apart.',
    ja: '同じ名前の人がいます。区別できる名前にしてください。',
  },
  adult: { en: 'Adult', ja: '大人' },
  newChart: { en: (name: string) => `New chart for ${name}`, ja: (name: string) => `${name}のカルテを作る` },
  remove: { en: 'Remove', ja: '削除' },
  removeTitle: { en: (name: string) => `Remove ${name}?`, ja: (name: string) => `${name}を削除しますか？` },
  removeMessage: {
    en: 'Their reminder stops. Their charts are kept, under “Others”.',
    ja: 'リマインダーは止まります。カルテは消えず、「その他」に表示されます。',
  },
});
