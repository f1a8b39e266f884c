const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** A person is a mailbox: addresses that differ only in case, in a `+tag`, or in Gmail's dots reach the same one. */
export function mailboxOf(email: string): string {
  const [name = '', domain = ''] = email.toLowerCase().split('@');
  const untagged = name.replace(/(.)\+.*/, '$1');
  return GMAIL_DOMAINS.includes(domain)
    ? `${untagged.replaceAll('.', '')}@gmail.com`
    : `${untagged}@${domain}`;
}
