import { defineStrings } from '@salon/frontend/strings';

export const signInStrings = defineStrings({
  signIn: { en: 'Sign in', ja: 'ログイン' },
  unavailable: { en: 'Sign-in unavailable, try later', ja: '現在ログインできません。後ほどお試しください' },
  intro: {
    en: 'We mail you a 6-digit code. There is no password, and your first sign-in makes your account.',
    ja: '6桁のコードをメールでお送りします。パスワードは不要で、初めての方はそのまま登録されます。',
  },
  email: { en: 'Email', ja: 'メールアドレス' },
  emailInvalid: {
    en: 'Enter an address like name@example.com',
    ja: 'name@example.com の形式で入力してください',
  },
  sendCode: { en: 'Send code', ja: 'コードを送信' },
  tooManyCodes: {
    en: (count: number) => `Too many codes for this address. Try again in ${count} min.`,
    ja: (count: number) => `コードの送信回数が上限に達しました。${count}分後にお試しください。`,
  },
  sentTo: { en: 'We sent a code to', ja: 'コードの送信先' },
  code: { en: 'Code', ja: 'コード' },
  codeHint: { en: 'It works once, for 10 minutes.', ja: '10分以内に1回だけ使えます。' },
  codeShort: { en: 'Enter the 6 digits from the mail', ja: 'メールに記載の6桁を入力してください' },
  codeWrong: {
    en: 'That code is wrong. Check it, or send a new one.',
    ja: 'コードが違います。確認するか、再送信してください。',
  },
  too_many_guesses: {
    en: 'After five wrong tries, this code no longer works. Send a new one.',
    ja: '5回間違えたため、このコードは使えなくなりました。再送信してください。',
  },
  code_expired: {
    en: 'This code has expired or has been used. Send a new one.',
    ja: 'このコードは期限切れか使用済みです。再送信してください。',
  },
  resend: { en: 'Send a new code', ja: 'コードを再送信' },
  resent: { en: 'A new code is on its way.', ja: '新しいコードを送信しました。' },
  otherAddress: { en: 'Use another address', ja: '別のアドレスを使う' },
  chartsStay: {
    en: 'Charts need no account, and are never sent to the chain.',
    ja: 'カルテはログインなしで使え、お店には送信されません。',
  },
});
