import { defineStrings } from '@salon/frontend/strings';

export const menuStrings = defineStrings({
  today: { en: 'Today', ja: '本日の状況' },
  reports: { en: 'Reports', ja: 'レポート' },
  staffing: { en: 'Staffing plan', ja: '人員計画' },
  messages: { en: 'Messages', ja: 'メッセージ' },
  notices: { en: 'Notices', ja: 'お知らせ' },
  specialHours: { en: 'Special hours', ja: '特別営業時間' },
  prices: { en: 'Prices', ja: '料金' },
  chain: { en: 'Chain', ja: 'チェーン設定' },
  legal: { en: 'Legal pages', ja: '規約類' },
  liveWait: { en: 'Live wait', ja: '現在の待ち人数' },
  stores: { en: 'Stores', ja: '店舗' },
  devices: { en: 'Devices', ja: '端末' },
  draws: { en: 'Draws', ja: '抽選' },
  vouchers: { en: 'Vouchers', ja: '引換券' },
  surveys: { en: 'Surveys', ja: 'アンケート' },
  busyHours: { en: 'Busy hours', ja: '混雑時間帯' },
  cutModels: { en: 'Cut models', ja: 'カットモデル' },
  operators: { en: 'Operators', ja: '運営メンバー' },
  audit: { en: 'Audit log', ja: '操作履歴' },
});
