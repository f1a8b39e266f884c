import { defineStrings } from '@salon/frontend/strings';

export const editorStrings = defineStrings({
  newTitle: { en: 'Today’s cut', ja: '今日のカット' },
  editTitle: { en: 'Edit chart', ja: 'カルテを編集' },
  show: { en: 'Show to stylist', ja: 'スタイリストに見せる' },
  title: { en: 'Title', ja: 'タイトル' },
  note: { en: 'Note', ja: 'メモ' },
  noteHint: {
    en: 'The stylist sees it as written, with no translation.',
    ja: '翻訳されず、そのままスタイリストに表示されます。',
  },
  stylistLanguage: { en: "Stylist's language", ja: 'スタイリストの言語' },
  person: { en: 'Whose cut', ja: '誰のカット' },
  deleteTitle: { en: 'Delete this chart?', ja: 'このカルテを削除しますか？' },
  deleteMessage: { en: 'Its photos are deleted with it.', ja: '写真も一緒に削除されます。' },
  trim: { en: 'Trim', ja: '整える' },
  short: { en: 'Short', ja: '短く' },
  fromLast: {
    en: (when: string) => `Made from your last cut. ${when}.`,
    ja: (when: string) => `前回のカット（${when}）から作成しました。`,
  },

  camera: { en: 'Camera', ja: 'カメラ' },
  models: { en: 'Models', ja: 'モデル' },
  library: { en: 'Library', ja: 'ライブラリ' },
  noPhoto: { en: 'A photo helps, but is optional', ja: '写真は任意です' },
  frontPhoto: { en: 'Front view', ja: '正面の写真' },
  sidePhoto: { en: 'Side view', ja: '横の写真' },
  backPhoto: { en: 'Rear view', ja: '後ろの写真' },
  removePhoto: { en: 'Remove photo', ja: '写真を外す' },
  cameraDenied: { en: 'Permission is needed to take a photo.', ja: '撮影するにはカメラの許可が必要です。' },
  libraryDenied: { en: 'Permission is needed to choose a photo.', ja: '写真を選ぶには許可が必要です。' },
  photoFailed: {
    en: 'That photo could not be added. Try a JPEG or PNG, and check that the device has free space.',
    ja: '写真を追加できませんでした。JPEGかPNGの写真を選び、端末の空き容量を確認してください。',
  },
  modelFailed: {
    en: 'That model’s photo could not be fetched. Check the connection and try again.',
    ja: 'モデルの写真を取得できませんでした。接続を確認して、もう一度お試しください。',
  },
  takePhoto: { en: 'Take photo', ja: '撮影する' },
  flip: { en: 'Flip', ja: 'カメラを切り替え' },
  cameraFailed: {
    en: 'The camera did not start. Another app may be using it, and a browser allows it only over HTTPS. You can choose from your library instead.',
    ja: 'カメラを起動できません。他のアプリが使用中か、HTTPSでないページの可能性があります。ライブラリから選ぶこともできます。',
  },

  amounts: { en: 'Exact lengths', ja: '長さを指定' },
  amountOf: { en: (zone: string) => `${zone} length`, ja: (zone: string) => `${zone}の長さ` },
  asSlider: { en: 'As the slider', ja: 'スライダーどおり' },
  guard: {
    en: (amount: string, number: string) => `${amount} (guard ${number})`,
    ja: (amount: string, number: string) => `${amount}（ガード${number}番）`,
  },
  details: { en: 'Details', ja: '細かい希望' },
  comfort: { en: 'Comfort', ja: '過ごし方' },
  chosen: { en: (count: number) => `${count} chosen`, ja: (count: number) => `${count}件選択` },

  tidyButShort: {
    en: (zone: string) => `${zone}: very short, but the dial says “Just tidy”. Which do you mean?`,
    ja: (zone: string) => `${zone}：かなり短い指定ですが、全体は「整えるだけ」です。どちらにしますか？`,
  },
  keptButShort: {
    en: (zone: string) => `${zone}: “Leave as is”, but the slider says short. The card will say to leave it.`,
    ja: (zone: string) =>
      `${zone}：「そのまま」ですが、スライダーは短めです。カードには「そのまま」と表示されます。`,
  },
  trimButShort: {
    en: (zone: string) =>
      `${zone}: the slider says “Ends only”, but the length is a big cut. The card will give the length.`,
    ja: (zone: string) =>
      `${zone}：スライダーは「毛先だけ」ですが、長さの指定では大きく切ります。カードには長さが表示されます。`,
  },
  scissorsButClose: {
    en: (zone: string) =>
      `${zone}: a length this short usually needs clippers, but you chose “Scissors only”.`,
    ja: (zone: string) => `${zone}：この短さには通常バリカンが必要ですが、「ハサミのみ」が選ばれています。`,
  },
  keptButReshaped: {
    en: (zone: string) => `${zone}: “Leave as is”, but a tapered neckline cuts it.`,
    ja: (zone: string) => `${zone}：「そのまま」ですが、襟足の刈り上げが選ばれています。`,
  },
  bigChangeButNoCut: {
    en: 'The dial says “Big change”, but hardly anything is cut. Which do you mean?',
    ja: '全体は「大きく変える」ですが、ほとんど切らない指定です。どちらにしますか？',
  },

  afterCutAdvice: {
    en: '“Use again” adjusts your next chart by what you mark here.',
    ja: 'ここで記録した内容をもとに、「もう一度使う」が次のカルテを調整します。',
  },
  cutDay: { en: 'Day of the cut', ja: 'カットした日' },
  resultPhotos: { en: 'The result', ja: '仕上がりの写真' },
  tooShort: { en: 'Too short', ja: '短すぎた' },
  right: { en: 'Just right', ja: 'ちょうど' },
  tooLong: { en: 'Too long', ja: '長すぎた' },
});
