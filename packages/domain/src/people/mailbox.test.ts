import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mailboxOf } from './mailbox.ts';

test.each([
  ['Name+1@Example.com', 'name@example.com'],
  ['na.me+a+b@gmail.com', 'name@gmail.com'],
  ['na.me@googlemail.com', 'name@gmail.com'],
  ['na.me@example.com', 'na.me@example.com'],
  ['+81@example.com', '+81@example.com'],
])('%s is the mailbox %s', (email, mailbox) => expect(mailboxOf(email)).toBe(mailbox));

test('no tag and no letter case makes another person', () => {
  fc.assert(
    fc.property(fc.emailAddress(), fc.stringMatching(/^[a-z0-9.+-]*$/), (email, tag) => {
      expect(mailboxOf(email.replace('@', `+${tag}@`).toUpperCase())).toBe(mailboxOf(email));
    }),
    { seed: 1 },
  );
});
