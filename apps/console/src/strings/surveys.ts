import { counted, defineStrings } from '@salon/frontend/strings';

export const questionStrings = defineStrings({
  overall: { en: 'Overall', ja: '総合' },
  cut: { en: 'Cut result', ja: '仕上がり' },
  speed: { en: 'Speed', ja: '早さ' },
  manner: { en: 'Staff manner', ja: '接客' },
  cleanliness: { en: 'Cleanliness', ja: '清潔さ' },
  return: { en: 'Would return', ja: '再来店' },
});

export const surveysStrings = defineStrings({
  title: { en: 'What the surveys say', ja: 'アンケート結果' },
  privacy: {
    en: 'Scores run from 1 to 5. To protect customers, answers appear only in finished weeks, joined until 5 or more people have answered at the store.',
    ja: '点数は1〜5です。お客様を守るため、回答は終了した週ごとに、その店舗で5人以上になるまでまとめて表示します。',
  },
  drops: { en: 'Scores that have dropped', ja: '点数が下がった店舗' },
  dropsHint: {
    en: 'Falls in the last 4 weeks that chance does not explain, surest first.',
    ja: '直近4週間で、偶然とは考えにくい低下です。確かな順に並べています。',
  },
  noDrops: { en: 'No store’s score has dropped.', ja: '点数が下がった店舗はありません。' },
  since: { en: 'Since', ja: '開始' },
  before: { en: 'Before', ja: '以前' },
  after: { en: 'Now', ja: '現在' },
  change: { en: 'Change', ja: '変化' },
  fellMost: { en: 'Fell most', ja: '最も下がった項目' },
  compared: { en: 'Stores compared', ja: '店舗の比較' },
  comparedHint: {
    en: 'Periods that ended in the last 4 finished weeks.',
    ja: '直近4週間に終了した期間の結果です。',
  },
  together: {
    en: (answers: number) => `All your stores, ${counted(answers, 'answer')}`,
    ja: (answers: number) => `担当する全店舗（回答${answers.toLocaleString('ja')}件）`,
  },
  answers: { en: 'Answers', ja: '回答数' },
  notEnough: { en: 'Not enough answers', ja: '回答が足りません' },
  notEnoughHint: {
    en: 'Scores appear on the Monday after 5 different people have answered here.',
    ja: 'この店舗で5人が回答した週の、翌週の月曜日に表示されます。',
  },
  allStores: { en: 'All stores', ja: '全店舗へ戻る' },
  trend: { en: 'Each question over time', ja: '項目ごとの推移' },
  trendHint: { en: 'The large figure is the latest period’s.', ja: '大きな数字は最新の期間の点数です。' },
  chartOf: {
    en: (question: string) => `${question} over time. The table below has the figures.`,
    ja: (question: string) => `${question}の推移。数値は下の表にあります。`,
  },
  periods: { en: 'Period by period', ja: '期間ごとの点数' },
  period: { en: 'Period', ja: '期間' },
  comments: { en: 'Comments', ja: 'コメント' },
  commentCount: { en: (count: number) => counted(count, 'comment'), ja: (count: number) => `${count}件` },
  commentsHint: {
    en: 'Shuffled, with no name, time or profile.',
    ja: '順不同で、名前・日時・属性は含みません。',
  },
  noComments: { en: 'No comments in this period', ja: 'この期間のコメントはありません' },
  noCommentsHint: { en: 'Choose another period.', ja: 'ほかの期間を選んでください。' },
});
