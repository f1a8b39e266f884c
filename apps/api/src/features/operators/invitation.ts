import type { Operator } from '@salon/contract/operators';
import type { Language } from '@salon/domain/people/profile';
import { DAY_MS } from '@salon/domain/time/duration';
import type { Mail } from '../../adapters/mail/mail.ts';
import { addToMark, readMark } from '../../db/rate-limit.ts';
import type { Deps } from '../../runtime/deps.ts';
import { sendMailPatiently } from '../mail/send-mail.ts';

const INVITATION: Record<Language, (consoleUrl: string) => Omit<Mail, 'to'>> = {
  en: (consoleUrl) => ({
    subject: 'You have been invited to the operator console',
    text: `You can now use the operator console. Sign in with this address at\n${consoleUrl}`,
  }),
  ja: (consoleUrl) => ({
    subject: '管理コンソールへのご招待',
    text: `管理コンソールをご利用いただけるようになりました。このメールアドレスでログインしてください。\n${consoleUrl}`,
  }),
};

/** The mail carries no secret, so an admin can pass the link on by hand when it could not be sent. */
async function send(deps: Deps, to: string, language: Language): Promise<boolean> {
  const { adapters, config, log } = deps;
  if (!adapters.mailer) return false;
  try {
    await sendMailPatiently(deps, { to, language, ...INVITATION[language](`${config.publicUrl}/console/`) });
    return true;
  } catch (err) {
    log.warn({ err }, 'invitation not mailed');
    return false;
  }
}

/** A repeat of the request, which names the same operator, mails only if the first could not. */
export function mailInvitation(deps: Deps, { id, email }: Operator, language: Language): Promise<boolean> {
  const { database, db, clock } = deps;
  const mailed = { name: 'invitation mailed', subject: id };
  return database.exclusive(`invitation ${id}`, async () => {
    if ((await readMark(db, mailed, clock.now())) > 0) return true;
    const sent = await send(deps, email, language);
    if (sent) await addToMark(db, mailed, 1, clock.now() + DAY_MS);
    return sent;
  });
}
