import { eq } from 'drizzle-orm';
import { UnknownRecipient } from '../../adapters/mail/mail.ts';
import type { Deps } from '../../runtime/deps.ts';
import { sendMail } from '../mail/send-mail.ts';
import { claim, LANE_RULES, retryLater } from './lanes.ts';
import { type OutboxRow, pushOutbox } from './schema.ts';

async function deliver(deps: Deps, row: OutboxRow): Promise<boolean> {
  try {
    if (row.mail && deps.adapters.mailer) await sendMail(deps, row.mail);
  } catch (err) {
    deps.log.warn({ err, pushId: row.id, attempt: row.attempts }, 'mail not sent');
    if (!(err instanceof UnknownRecipient) && (await retryLater(deps, row))) return false;
  }
  await deps.db.delete(pushOutbox).where(eq(pushOutbox.id, row.id));
  return true;
}

/** Sends a batch of due mail, and says whether to go on: not when the lane is empty, nor when the server is down. */
export async function deliverMailBatch(deps: Deps): Promise<boolean> {
  const rows = await claim(deps, 'mail');
  const settled = await Promise.all(rows.map((row) => deliver(deps, row)));
  return rows.length === LANE_RULES.mail.batch && settled.includes(true);
}
