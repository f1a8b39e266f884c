import { counted, defineStrings } from '@salon/frontend/strings';

export const transferStrings = defineStrings({
  exportTitle: { en: 'Keep a copy', ja: 'コピーを保管する' },
  exportAdvice: {
    en: 'The chain has no copy of your charts. One file holds all of them, with their photos and your family. Keep it somewhere private.',
    ja: 'お店にカルテの控えはありません。写真と家族の情報も含めて1つのファイルに書き出します。他の人に見られない場所に保管してください。',
  },
  count: { en: (count: number) => counted(count, 'chart'), ja: (count: number) => `カルテ${count}件` },
  exportFailed: {
    en: 'The file could not be made. Free some space and try again.',
    ja: 'ファイルを作成できませんでした。空き容量を確保して、もう一度お試しください。',
  },
  exportTooLarge: {
    en: 'The file would be over 1 GB. Delete some old charts and try again.',
    ja: 'ファイルが1 GBを超えます。古いカルテを削除してから、もう一度お試しください。',
  },
  importTitle: { en: 'Move to this device', ja: 'この端末に移す' },
  importAdvice: {
    en: 'Choose an exported file. Its charts join the ones here; where both have a chart, the later version stays, with the feedback of both.',
    ja: '書き出したファイルを選んでください。今あるカルテに追加され、同じカルテは新しい方が残ります。仕上がりの記録は両方とも残ります。',
  },
  import: { en: 'Import', ja: '読み込む' },
  imported: {
    en: (charts: number, people: number) =>
      `Imported ${[charts && counted(charts, 'chart'), people && counted(people, 'person', 'people')].filter(Boolean).join(' and ')}.`,
    ja: (charts: number, people: number) =>
      `${[charts && `カルテ${charts}件`, people && `家族${people}人`].filter(Boolean).join('と')}を読み込みました。`,
  },
  nothingNew: {
    en: 'Everything in that file is here already.',
    ja: 'このファイルの内容はすべて端末にあります。',
  },
  notAnExport: {
    en: 'That is not a chart export. Choose the .zip file that “Export” made. Nothing was changed.',
    ja: 'カルテのファイルではありません。「書き出す」で作成した.zipファイルを選んでください。何も変更していません。',
  },
  damaged: {
    en: 'That file is damaged or incomplete. Copy or export it again. Nothing was changed.',
    ja: 'ファイルが破損しているか、途中で切れています。もう一度コピーするか書き出してください。何も変更していません。',
  },
  tooLarge: {
    en: 'That file is too large to be a chart export. Nothing was changed.',
    ja: 'ファイルが大きすぎます。何も変更していません。',
  },
  newerVersion: {
    en: 'That file comes from a later version of the app. Update the app first. Nothing was changed.',
    ja: '新しいバージョンのアプリで作成されたファイルです。先にアプリを更新してください。何も変更していません。',
  },
});
