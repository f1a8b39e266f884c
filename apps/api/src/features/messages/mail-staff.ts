import { offeredLanguage } from '@salon/domain/chain/chain';
import { translated } from '@salon/domain/text/translations';
import { defineStrings, stringsIn } from '@salon/frontend/strings';
import type { Tx } from '../../db/database.ts';
import type { Deps } from '../../runtime/deps.ts';
import type { User } from '../accounts/schema.ts';
import { readChain } from '../chain/read-chain.ts';
import { operatorsOfStore } from '../operators/queries.ts';
import { enqueueMail } from '../push/outbox.ts';
import type { StoreRow } from '../stores/schema.ts';

const strings = defineStrings({
  subject: {
    en: (store: string) => `A customer of ${store} would like a reply`,
    ja: (store: string) => `${store}のお客様が返信を希望しています`,
  },
  wrote: { en: (email: string) => `${email} wrote:`, ja: (email: string) => `${email} からのメッセージ：` },
  next: {
    en: 'Reply to this mail to answer them. Then mark the message as dealt with:',
    ja: 'このメールに返信すると、お客様に届きます。その後、こちらで対応済みにしてください：',
  },
});

/** The admins hear for a store that has no staff. */
export async function mailStaff(
  tx: Tx,
  { config, clock }: Deps,
  store: StoreRow,
  writer: User,
  text: string,
): Promise<void> {
  const staff = await operatorsOfStore(tx, store.id);
  const recipients = staff.length > 0 ? staff : await operatorsOfStore(tx, null);
  const { languages } = await readChain(tx);
  // Quoted, so that no line of a stranger's passes for one of ours.
  const quoted = text.replace(/^/gm, '> ');
  for (const { email, language: own } of recipients) {
    const language = own ?? offeredLanguage(languages, null);
    const t = stringsIn(strings, language);
    const mail = {
      to: email,
      replyTo: writer.email,
      language,
      subject: t.subject(translated(store.name, store.nameTranslations, language)),
      text: `${t.wrote(writer.email)}\n\n${quoted}\n\n${t.next}\n${config.publicUrl}/console/messages`,
    };
    await enqueueMail(tx, { ...mail, userId: writer.id }, clock.now());
  }
}
