import { setTimeout } from 'node:timers/promises';
import type { Language } from '@salon/domain/people/profile';
import { translated } from '@salon/domain/text/translations';
import type { Mail } from '../../adapters/mail/mail.ts';
import type { Deps } from '../../runtime/deps.ts';
import { currentChain } from '../chain/read-chain.ts';
import { letter } from './letter.ts';

export type PlainMail = Omit<Mail, 'html' | 'fromName'> & { language?: Language };

/** Past the time in which a mail server that is down fails, and short of the apps' 8 seconds. */
const PATIENCE_MS = 5_500;

/** Sends it now, in the chain's name. Mail that nobody is waiting for goes through the outbox instead. */
export async function sendMail(deps: Deps, { language, ...mail }: PlainMail): Promise<void> {
  const { mailer } = deps.adapters;
  if (!mailer) throw new Error('No mail server is set');
  const chain = await currentChain(deps);
  const name = language ? translated(chain.name, chain.nameTranslations, language) : chain.name;
  await mailer.send({
    ...mail,
    fromName: name,
    text: `${mail.text}\n\n${name}`,
    html: await letter({ ...chain, name, publicUrl: deps.config.publicUrl }, mail.text),
  });
}

/**
 * For a request that waits on a mail. A slow server has most likely taken it, so only a quick failure is thrown.
 * After a late one, of which nobody can be told, it is sent once more.
 */
export async function sendMailPatiently(deps: Deps, mail: PlainMail): Promise<void> {
  const sending = sendMail(deps, mail);
  const slow = await Promise.race([sending, setTimeout(PATIENCE_MS, true, { ref: false })]);
  if (slow)
    sending
      .catch(() => sendMail(deps, mail))
      .catch((err: unknown) => deps.log.warn({ err }, 'mail not confirmed'));
}
