import type { Language } from '@salon/domain/people/profile';
import { translated } from '@salon/domain/text/translations';
import { paletteFor } from '@salon/frontend/palette';
import { eq } from 'drizzle-orm';
import { html } from 'hono/html';
import { pageHeaders } from '../../http/security-headers.ts';
import type { Deps } from '../../runtime/deps.ts';
import { changeProfile } from '../accounts/profile.ts';
import { users } from '../accounts/schema.ts';
import { currentChain } from '../chain/read-chain.ts';

const WORDS = {
  en: {
    asking: ['Turn your cut reminder off?', 'You will get no more mail or alerts about your next cut.'],
    done: ['Your cut reminder is off', 'You can turn it on again in the app, under Me.'],
    button: 'Turn it off',
  },
  ja: {
    asking: ['リマインダーをオフにしますか？', '次のカットをお知らせするメールや通知が届かなくなります。'],
    done: ['リマインダーをオフにしました', 'アプリのマイページから、いつでもオンに戻せます。'],
    button: 'オフにする',
  },
} satisfies Record<Language, unknown>;

/** A key that leads nowhere is a deleted account's, which gets no reminders either. */
export async function turnReminderOff(deps: Deps, key: string): Promise<void> {
  const [user] = await deps.db.select({ id: users.id }).from(users).where(eq(users.unsubscribeKey, key));
  if (user) await changeProfile(deps, user.id, { reminderOn: false });
}

export async function unsubscribePage(
  deps: Deps,
  language: Language,
  step: 'asking' | 'done',
): Promise<Response> {
  const chain = await currentChain(deps);
  const { light, dark } = paletteFor(chain.accent);
  const [heading, text] = WORDS[language][step];
  const page = await html`<!doctype html>
<html lang="${language}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${heading}</title>
<style>
body { max-width: 30rem; margin: auto; padding: 24px; font: 17px/1.6 system-ui, sans-serif; background: ${light.ground}; color: ${light.ink} }
h1 { font-size: 1.5rem; line-height: 1.3; word-break: auto-phrase }
button { min-height: 48px; padding: 0 24px; border: 0; border-radius: 4px; font: inherit; font-weight: 700; background: ${light.accent}; color: ${light.onAccent} }
@media (prefers-color-scheme: dark) {
  body { background: ${dark.ground}; color: ${dark.ink} }
  button { background: ${dark.accent}; color: ${dark.onAccent} }
}
</style>
<main>
<p>${translated(chain.name, chain.nameTranslations, language)}</p>
<h1>${heading}</h1>
<p>${text}</p>
${step === 'asking' && html`<form method="post"><button>${WORDS[language].button}</button></form>`}
</main>
</html>`;
  const headers = {
    ...pageHeaders('', []),
    'content-type': 'text/html; charset=utf-8',
    'cache-control': 'no-store',
  };
  return new Response(String(page), { headers });
}
