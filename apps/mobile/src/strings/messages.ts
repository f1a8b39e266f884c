import { defineStrings } from '@salon/frontend/strings';

export const messageStrings = defineStrings({
  title: { en: "I'd like a reply", ja: '返信を希望する' },
  offer: { en: 'Write to the store, with your address', ja: 'メールアドレスを添えて店舗に連絡します' },
  signInReason: {
    en: 'Sign in, so that the store knows where to reply.',
    ja: '返信先が必要なため、ログインしてください。',
  },
  to: { en: 'To', ja: '宛先' },
  message: { en: 'Message', ja: 'メッセージ' },
  carriesAddress: {
    en: (email: string) =>
      `It reaches the store at once, with your address, ${email}. It is never joined to your survey scores.`,
    ja: (email: string) =>
      `メールアドレス（${email}）とともに、すぐに店舗へ届きます。アンケートの評価とは結び付けられません。`,
  },
  empty: { en: 'Write what you would like a reply to', ja: 'メッセージを入力してください' },
  tooLong: {
    en: (count: number) => `At most ${count.toLocaleString('en')} characters`,
    ja: (count: number) => `${count}文字以内で入力してください`,
  },
  tooMany: {
    en: (count: number) => `You can send ${count} messages a day. Try again tomorrow.`,
    ja: (count: number) => `メッセージは1日${count}件までです。明日もう一度お試しください。`,
  },
  send: { en: 'Send', ja: '送信する' },
  sent: { en: 'Your message has been sent', ja: 'メッセージを送信しました' },
  sentAdvice: {
    en: (email: string) => `The store can reply to ${email}.`,
    ja: (email: string) => `店舗からの返信は ${email} に届きます。`,
  },
});
