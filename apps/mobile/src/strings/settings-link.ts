import { defineStrings } from '@salon/frontend/strings';

export const settingsLinkStrings = defineStrings({
  title: { en: 'Allow it in your browser', ja: 'ブラウザで許可してください' },
  steps: {
    en: 'Tap the icon beside the address at the top or bottom of your browser, open this site’s permissions, and choose Allow. Then come back here.',
    ja: 'ブラウザのアドレス横にあるアイコンをタップし、このサイトの権限を開いて「許可」を選んでから、この画面に戻ってください。',
  },
});
