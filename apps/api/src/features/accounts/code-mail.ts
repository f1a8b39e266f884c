import type { Language } from '@salon/domain/people/profile';
import { CODE_LIFETIME_MINUTES } from '../../adapters/identity/identity.ts';

export const CODE_MAIL: Record<Language, (code: string) => { subject: string; text: string }> = {
  en: (code) => ({
    subject: `${code} is your sign-in code`,
    text: `Your sign-in code is ${code}.\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this mail.`,
  }),
  ja: (code) => ({
    subject: `ログインコード ${code}`,
    text: `ログインコードは ${code} です。\n\n${CODE_LIFETIME_MINUTES}分以内に1回だけ使えます。お心当たりがない場合は、このメールを破棄してください。`,
  }),
};
