import { type ErrorCode, Refusal, Unreachable } from '@salon/contract/errors';
import type { Language } from '@salon/domain/people/profile';
import { defineStrings } from '@salon/frontend/strings';
import { Unconfirmed } from '../data/writer.ts';

type Reason = ErrorCode | 'unreachable' | 'unconfirmed';

const refusalStrings: Partial<Record<Reason, Record<Language, string>>> = defineStrings({
  unreachable: {
    en: 'The server could not be reached. Check the connection and try again.',
    ja: 'サーバーに接続できません。接続を確認して、もう一度お試しください。',
  },
  unconfirmed: {
    en: 'No answer came from the server, so this may or may not have been done. Check the connection, and look before you try again.',
    ja: 'サーバーから応答がなく、完了したかどうか確認できません。接続と結果を確認してから、もう一度お試しください。',
  },
  invalid_request: {
    en: 'Something entered is not valid. Check it and try again.',
    ja: '入力内容に誤りがあります。確認して、もう一度お試しください。',
  },
  import_invalid: { en: 'This file could not be imported.', ja: 'このファイルは取り込めませんでした。' },
  unauthenticated: { en: 'You are signed out. Sign in again.', ja: 'もう一度ログインしてください。' },
  forbidden: { en: 'Your role does not allow this.', ja: 'この操作を行う権限がありません。' },
  not_found: { en: 'That was not found.', ja: '見つかりませんでした。' },
  store_unknown: { en: 'There is no such store.', ja: '該当する店舗はありません。' },
  month_not_over: { en: 'The month is not over yet.', ja: 'この月はまだ終わっていません。' },
  no_prizes: { en: 'Set at least one prize first.', ja: '先に賞品を設定してください。' },
  voucher_already_redeemed: { en: 'This voucher was already redeemed.', ja: 'この引換券は使用済みです。' },
  voucher_expired: { en: 'This voucher has expired.', ja: 'この引換券は有効期限を過ぎています。' },
  conflict: {
    en: 'Someone else changed this first. Reload to see their change.',
    ja: 'ほかの人が先に変更しました。再読み込みして確認してください。',
  },
  too_large: { en: 'That is too large.', ja: 'サイズが大きすぎます。' },
  rate_limited: {
    en: 'Too many tries. Wait a little, then try again.',
    ja: '回数が多すぎます。しばらく待ってからお試しください。',
  },
  internal: {
    en: 'The server failed. Try again, and if it goes on, tell whoever runs the server.',
    ja: 'サーバーでエラーが発生しました。もう一度お試しいただき、続く場合はサーバーの管理者にご連絡ください。',
  },
  unavailable: {
    en: 'This is unavailable just now. Try again later.',
    ja: '現在利用できません。しばらくしてからお試しください。',
  },
});

const FALLBACK = {
  en: 'Something went wrong. Try again.',
  ja: '問題が発生しました。もう一度お試しください。',
};

function reasonOf(error: unknown): Reason | undefined {
  if (error instanceof Refusal) return error.code;
  if (error instanceof Unconfirmed) return 'unconfirmed';
  return error instanceof Unreachable ? 'unreachable' : undefined;
}

/** Words a failed call from its code. */
export function describeError(error: unknown, language: Language): string {
  const reason = reasonOf(error);
  return ((reason && refusalStrings[reason]) ?? FALLBACK)[language];
}
