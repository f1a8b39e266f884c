import { defineStrings } from '@salon/frontend/strings';

export const cutModelStrings = defineStrings({
  title: { en: 'Model picker', ja: 'カットモデル' },
  length: { en: 'Length', ja: '長さ' },
  model: {
    en: (number: number, gender: string, length: string) => `Model ${number}: ${gender}, ${length}`,
    ja: (number: number, gender: string, length: string) => `モデル${number}：${gender}、${length}`,
  },
  offline: { en: 'Models unavailable offline', ja: 'オフラインではモデルを表示できません' },
  offlineAdvice: {
    en: 'Connect to see them, or use the camera or your library.',
    ja: '接続するか、カメラやライブラリの写真をお使いください。',
  },
  none: { en: 'No models yet', ja: 'モデルはまだありません' },
  noneAdvice: { en: 'Use the camera or your library.', ja: 'カメラやライブラリの写真をお使いください。' },
  noMatch: { en: 'No model matches', ja: '該当するモデルがいません' },
  showAll: { en: 'Show all', ja: 'すべて表示' },
  noPicture: { en: 'No picture', ja: '画像なし' },
  picturesFailed: { en: 'Some pictures did not load.', ja: '読み込めなかった画像があります。' },
});
