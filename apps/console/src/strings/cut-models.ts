import { MODEL_MAX_MEGABYTES } from '@salon/contract/cut-models';
import { PICTURE_MAX_MEGAPIXELS } from '@salon/contract/pictures';
import { counted, defineStrings } from '@salon/frontend/strings';

export const cutModelsStrings = defineStrings({
  intro: {
    en: 'The pictures that customers can put on a chart. Upload only those that you have the right to show.',
    ja: 'お客様がカルテに使える写真です。公開する権利のある写真だけをアップロードしてください。',
  },
  add: { en: 'Add models', ja: 'モデルを追加' },
  limits: {
    en: `JPEG, PNG, WebP or AVIF, up to ${MODEL_MAX_MEGABYTES} MB and ${PICTURE_MAX_MEGAPIXELS} megapixels each. Location and camera data are removed.`,
    ja: `JPEG・PNG・WebP・AVIF、1枚${MODEL_MAX_MEGABYTES}MB・${PICTURE_MAX_MEGAPIXELS * 100}万画素まで。位置情報などの撮影データは削除されます。`,
  },
  upload: { en: 'Upload images', ja: '画像をアップロード' },
  progress: {
    en: (done: number, total: number) => `Uploading ${done + 1} of ${total}`,
    ja: (done: number, total: number) => `${total}枚中${done + 1}枚目をアップロード中`,
  },
  added: {
    en: (count: number) => `Added ${counted(count, 'model')}.`,
    ja: (count: number) => `${count}件追加しました。`,
  },
  refused: { en: 'Not added', ja: '追加できなかったファイル' },
  unconfirmed: { en: 'No answer from the server', ja: 'サーバーから応答がなかったファイル' },
  mayBeAdded: {
    en: (names: string) => `${names} may have been added. Sending again makes no copy.`,
    ja: (names: string) => `${names} は追加されている可能性があります。もう一度送っても重複しません。`,
  },
  sendAgain: { en: 'Send again', ja: 'もう一度送る' },
  gender: { en: 'Gender', ja: '性別' },
  female: { en: 'Female', ja: '女性' },
  male: { en: 'Male', ja: '男性' },
  other: { en: 'Other', ja: 'その他' },
  length: { en: 'Length', ja: '長さ' },
  short: { en: 'Short', ja: 'ショート' },
  medium: { en: 'Medium', ja: 'ミディアム' },
  long: { en: 'Long', ja: 'ロング' },
  offered: { en: 'In the app', ja: '公開中' },
  retired: { en: 'Retired', ja: '公開終了' },
  retire: { en: 'Retire', ja: '公開を終了' },
  restore: { en: 'Bring back', ja: '再び公開' },
  retiredOne: {
    en: (name: string) => `Retired ${name}`,
    ja: (name: string) => `${name} の公開を終了しました`,
  },
  noPicture: { en: 'The picture did not load', ja: '画像を読み込めません' },
  noneOffered: { en: 'No models yet', ja: 'モデルはまだありません' },
  noneOfferedHint: { en: 'Upload some above.', ja: '上からアップロードしてください。' },
  noneRetired: { en: 'No retired models', ja: '公開を終了したモデルはありません' },
});
