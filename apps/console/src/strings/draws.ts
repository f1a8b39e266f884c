import { counted, defineStrings } from '@salon/frontend/strings';

export const drawsStrings = defineStrings({
  intro: {
    en: 'Each person with a stamp in a month has one entry. A month is drawn shortly after it ends.',
    ja: 'その月にスタンプを獲得したお客様が1口ずつ参加します。抽選は月末の直後に自動で行われます。',
  },
  month: { en: 'Month', ja: '月' },
  upcoming: { en: 'Upcoming', ja: '開始前' },
  open: { en: 'Under way', ja: '受付中' },
  due: { en: 'Not drawn', ja: '未抽選' },
  noEntries: { en: 'No entries', ja: '参加者なし' },
  drawn: { en: 'Drawn', ja: '抽選済み' },
  undrawn: {
    en: (months: string) => `Over and not drawn yet: ${months}. Entrants are waiting for their results.`,
    ja: (months: string) => `終了済みで未抽選の月があります：${months}。参加者が結果を待っています。`,
  },
  prizes: { en: 'Prizes', ja: '賞品' },
  noPrizes: { en: 'No prizes set', ja: '賞品は未設定です' },
  inherited: { en: (month: string) => `As set for ${month}`, ja: (month: string) => `${month}の設定を継続` },
  entries: { en: 'Entries', ja: '参加数' },
  unissued: { en: (count: string) => `${count} unverified`, ja: (count: string) => `未確認 ${count}` },
  unissuedMeaning: {
    en: 'Unverified entries rest only on tickets that no counter or ticket machine issued. Pair a device in a store to have its tickets checked.',
    ja: '「未確認」は、カウンターや発券機が発行していないチケットだけによる参加です。店舗に端末を登録すると、チケットが照合されます。',
  },
  winners: { en: 'Winners', ja: '当選数' },
  redeemed: { en: (count: string) => `${count} redeemed`, ja: (count: string) => `引換済み ${count}` },
  edit: { en: 'Edit prizes', ja: '賞品を編集' },
  editTitle: { en: (month: string) => `Prizes for ${month}`, ja: (month: string) => `${month}の賞品` },
  details: { en: 'Details', ja: '抽選の案内' },
  detailsHint: {
    en: 'Customers read this on the survey screen. Later months keep it until you set their own.',
    ja: 'アンケート画面に表示されます。翌月以降も、個別に設定するまで引き継がれます。',
  },
  prizeName: { en: (n: number) => `Prize ${n}`, ja: (n: number) => `賞品${n}` },
  prizeCount: { en: (n: number) => `Winners of prize ${n}`, ja: (n: number) => `賞品${n}の当選数` },
  addPrize: { en: 'Add a prize', ja: '賞品を追加' },
  removePrize: { en: (n: number) => `Remove prize ${n}`, ja: (n: number) => `賞品${n}を削除` },
  noDraw: {
    en: 'With no prizes there is no draw, and the app does not mention one.',
    ja: '賞品がない月は抽選を行わず、アプリにも抽選の案内を表示しません。',
  },
  drawnMeanwhile: {
    en: 'Not saved. This month has been drawn meanwhile, with the prizes that it had. You can still edit a later month.',
    ja: '保存していません。編集中に、この月の抽選が元の賞品で行われました。翌月以降の賞品は編集できます。',
  },
  badCount: { en: 'From 1 to 1,000,000', ja: '1〜1,000,000' },
  run: { en: 'Run draw', ja: '抽選を実行' },
  runTitle: { en: (month: string) => `Draw ${month}`, ja: (month: string) => `${month}の抽選` },
  runWarning: {
    en: (entries: number) =>
      `These prizes will be drawn among ${counted(entries, 'entry', 'entries')}. A draw cannot be undone or held again.`,
    ja: (entries: number) =>
      `${entries}口の中から次の賞品を抽選します。抽選の取り消しややり直しはできません。`,
  },
  ran: {
    en: (winners: number, entries: number) =>
      `Drawn: ${counted(winners, 'winner')} from ${counted(entries, 'entry', 'entries')}`,
    ja: (winners: number, entries: number) => `抽選しました：${entries}口中${winners}口が当選`,
  },
  result: { en: 'Result', ja: '結果' },
  resultTitle: { en: (month: string) => `Result of ${month}`, ja: (month: string) => `${month}の抽選結果` },
  drawnAt: { en: 'Drawn', ja: '抽選日時' },
  seed: { en: 'Seed', ja: 'シード' },
  recompute: { en: 'Recompute', ja: '再計算' },
  recomputeHint: {
    en: 'Recomputing works the winners out again from the seed and the frozen entries and prizes. It changes nothing.',
    ja: 'シードと、抽選時の参加者・賞品から当選者を計算し直します。結果は変更されません。',
  },
  matches: {
    en: (winners: number) => `Recomputed: the same ${counted(winners, 'winner')}, with the same prizes.`,
    ja: (winners: number) => `再計算の結果、${winners}口の当選者と賞品がすべて一致しました。`,
  },
  differs: {
    en: (places: number, entries: number) =>
      `The records were altered after the draw: they now hold ${counted(entries, 'entry', 'entries')}, and ${counted(places, 'place')} came out differently.`,
    ja: (places: number, entries: number) =>
      `抽選後に記録が変更されています。現在の参加数は${entries}口で、${places}件の当選が一致しません。`,
  },
});
