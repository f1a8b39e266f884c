import { defineStrings } from '@salon/frontend/strings';

export const messagesStrings = defineStrings({
  intro: {
    en: 'From customers who would like a reply. Answer by mail, then mark the message as dealt with.',
    ja: '返信を希望するお客様からのメッセージです。メールで返信してから、対応済みにしてください。',
  },
  open: { en: 'Open', ja: '未対応' },
  dealt_with: { en: 'Dealt with', ja: '対応済み' },
  reply: { en: 'Reply by mail', ja: 'メールで返信' },
  replySubject: {
    en: (store: string) => `Your message to ${store}`,
    ja: (store: string) => `${store}へのメッセージについて`,
  },
  mark: { en: 'Mark as dealt with', ja: '対応済みにする' },
  marked: { en: 'Marked as dealt with', ja: '対応済みにしました' },
  reopen: { en: 'Open again', ja: '未対応に戻す' },
  reopened: { en: 'Opened again', ja: '未対応に戻しました' },
  dealtWithBy: {
    en: (who: string, when: string) => `Dealt with by ${who}, ${when}`,
    ja: (who: string, when: string) => `${when}に ${who} が対応`,
  },
  noneOpen: { en: 'Nobody is waiting for a reply', ja: '未対応のメッセージはありません' },
  noneOpenHint: {
    en: "A new message shows here, and is mailed to the store's staff.",
    ja: '新しいメッセージはここに表示され、店舗のスタッフにもメールで届きます。',
  },
  noneDealtWith: { en: 'No message has been dealt with yet', ja: '対応済みのメッセージはまだありません' },
});
