import { defineStrings } from '@salon/frontend/strings';

export const frameStrings = defineStrings({
  menu: { en: 'Menu', ja: 'メニュー' },
  signOut: { en: 'Sign out', ja: 'ログアウト' },
  admin: { en: 'Admin', ja: '管理者' },
  staff: { en: 'Staff', ja: 'スタッフ' },
  appearance: { en: 'Appearance', ja: '表示' },
  auto: { en: 'Auto', ja: '自動' },
  light: { en: 'Light', ja: 'ライト' },
  dark: { en: 'Dark', ja: 'ダーク' },
  notFound: { en: 'No such page', ja: 'ページが見つかりません' },
  adminOnly: { en: 'This page is for admins', ja: 'このページは管理者専用です' },
  useMenu: { en: 'Choose a page from the menu.', ja: 'メニューからページを選んでください。' },
  crashed: { en: 'This page could not be shown', ja: 'ページを表示できませんでした' },
  crashedHint: { en: 'Check the connection, then reload.', ja: '接続を確認して、再読み込みしてください。' },
  reload: { en: 'Reload', ja: '再読み込み' },
});
