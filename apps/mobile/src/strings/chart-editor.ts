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
  fromEarlier: {
    en: (when: string) => `Made from an earlier cut. ${when}.`,
    ja: (when: string) => `以前のカット（${when}）から作成しました。`,
  },
  overtaken: {
    en: 'This chart was saved again after you left these changes. Where both changed the same thing, you see the unfinished change, and Save keeps it.',
    ja: '編集を中断した後に、このカルテは保存し直されています。同じ項目を変更していた場合は編集途中の内容が表示され、保存するとそちらが残ります。',
  },

  camera: { en: 'Camera', ja: 'カメラ' },
  models: { en: 'Models', ja: 'モデル' },
  library: { en: 'Library', ja: 'ライブラリ' },
  photoLoading: { en: 'Adding the photo', ja: '写真を追加中' },
  frontPhoto: { en: 'Front view', ja: '正面' },
  sidePhoto: { en: 'Side view', ja: '横から' },
  backPhoto: { en: 'Rear view', ja: '後ろから' },
  removePhoto: { en: 'Remove photo', ja: '写真を外す' },
  removePhotoTitle: { en: 'Delete this photo?', ja: 'この写真を削除しますか？' },
  replacePhotoTitle: { en: 'Replace the photo of this view?', ja: 'この向きの写真を置き換えますか？' },
  replacePhoto: { en: 'Replace', ja: '置き換える' },
  cameraDenied: { en: 'Permission is needed to take a photo.', ja: '撮影するにはカメラの許可が必要です。' },
  photoFailed: {
    en: 'That photo could not be added. Try a JPEG or PNG, and check that the device has free space.',
    ja: '写真を追加できませんでした。JPEGかPNGの写真を選び、端末の空き容量を確認してください。',
  },
  modelFailed: {
    en: 'That model’s photo could not be fetched. Try again, or choose another.',
    ja: 'モデルの写真を取得できませんでした。もう一度試すか、別の写真を選んでください。',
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
    en: (zone: string, detail: string) => `${zone}: “Leave as is”, but “${detail}” may need cutting there.`,
    ja: (zone: string, detail: string) =>
      `${zone}：「そのまま」ですが、「${detail}」には切る必要があるかもしれません。`,
  },
  closeButLong: {
    en: (zone: string, detail: string) => `${zone}: this length is too short for “${detail}”.`,
    ja: (zone: string, detail: string) => `${zone}：この短さでは「${detail}」にできません。`,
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
