import { defineStrings } from '@salon/frontend/strings';

export const chartStrings = defineStrings({
  title: { en: 'Charts', ja: 'カルテ' },
  new: { en: 'New', ja: '新規作成' },
  empty: { en: 'No charts yet', ja: 'カルテはまだありません' },
  emptyAdvice: {
    en: 'Set a dial and four sliders, and your stylist reads the cut in their own language. It is never sent to the chain.',
    ja: 'ダイヤルと4つのスライダーで、希望のカットがスタイリストに伝わります。内容がお店に送信されることはありません。',
  },
  family: { en: 'Family', ja: '家族' },
  transfer: { en: 'Export and import', ja: '書き出しと読み込み' },
  me: { en: 'Me', ja: '自分' },
  others: { en: 'Others', ja: 'その他' },
  latest: { en: 'Last card', ja: '前回のカード' },
  earlier: { en: 'Earlier', ja: 'これまでのカルテ' },
  showCard: { en: 'Show card', ja: 'カードを見せる' },
  useAgain: { en: 'Use again', ja: 'もう一度使う' },
  afterCut: { en: 'How was the cut?', ja: '仕上がりを記録' },
  thisWeek: { en: 'Within a week', ja: '1週間以内' },
  weeksAgo: {
    en: (count: number) => (count === 1 ? `${count} week ago` : `${count} weeks ago`),
    ja: (count: number) => `${count}週間前`,
  },
  unfinished: { en: 'You left a chart unfinished.', ja: '編集途中のカルテがあります。' },
  continue: { en: 'Continue', ja: '続ける' },
  damagedStore: {
    en: 'Charts stored on this device could not be read. The damaged data has been kept, not erased. If you have an export, import it.',
    ja: '端末内のカルテを読み込めませんでした。破損したデータは消さずに残しています。書き出したファイルがあれば読み込んでください。',
  },
  damagedRecords: {
    en: (count: number) =>
      count === 1
        ? `${count} record is damaged or needs a later version of the app. It has been kept, not erased.`
        : `${count} records are damaged or need a later version of the app. They have been kept, not erased.`,
    ja: (count: number) =>
      `${count}件のデータが破損しているか、新しいバージョンのアプリが必要です。消さずに残しています。`,
  },
  mayErase: {
    en: 'This browser may erase your charts to free space. Install the app, or export a copy.',
    ja: 'このブラウザは空き容量のためにカルテを消すことがあります。アプリをインストールするか、書き出して保管してください。',
  },
  safariMayErase: {
    en: 'Safari may erase your charts after 7 days without a visit here. The installed app keeps them.',
    ja: 'Safariは、このサイトを7日間使わないとカルテを消すことがあります。インストールしたアプリなら消えません。',
  },
  moveFromSafari: {
    en: 'It starts empty, so export your charts first. Then choose Share, “Add to Home Screen”, and import them there.',
    ja: 'アプリは空の状態で始まるため、先にカルテを書き出してください。次に共有から「ホーム画面に追加」を選び、アプリで読み込みます。',
  },
  leftInSafari: {
    en: 'Charts that you made in Safari are still there. Export them in Safari, and import them here.',
    ja: 'Safariで作ったカルテはSafariに残っています。Safariで書き出して、ここで読み込んでください。',
  },
  install: { en: 'Install', ja: 'インストール' },
  installByHand: {
    en: 'To install it, choose “Add to Home Screen” in your browser’s share or main menu.',
    ja: 'インストールするには、ブラウザの共有またはメニューから「ホーム画面に追加」を選びます。',
  },
  export: { en: 'Export', ja: '書き出す' },
  dismiss: { en: 'Dismiss', ja: '表示しない' },
  photo: { en: 'Photo', ja: '写真' },
  photos: { en: 'Photos', ja: '写真' },
  photoMissing: { en: 'Photo no longer available', ja: '写真が見つかりません' },
  headFront: { en: 'The cut, seen from the front', ja: '正面から見たカット' },
  headSide: { en: 'The cut, seen in profile', ja: '横から見たカット' },
  gone: { en: 'This chart is not on this device', ja: 'このカルテは端末にありません' },
});
