import { mailboxOf } from '@salon/domain/people/mailbox';
import { isNotNull, sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { identityKeys } from '../../adapters/identity/schema.ts';
import { knownMigrations, migrate } from '../../db/migrate.ts';
import { connect } from '../../db/open.ts';
import { scratchDatabase } from '../../testing/scratch.ts';
import { drawEntries } from '../draws/schema.ts';
import { pushOutbox } from '../push/schema.ts';
import { answers } from '../surveys/schema.ts';
import { tickets } from '../tickets/schema.ts';
import { users } from './schema.ts';

const EMAILS = [
  'k.ei+1@gmail.com',
  'kei@googlemail.com',
  'k.ei@example.com',
  'boss+me@example.com',
  '+81@example.com',
];

/** Each account answered twice in December, which is drawn, and twice in January. A deleted one answered once. */
const STORED_BY_FIRST_RELEASE = `
  insert into stores (code, name, address, lat, lon, time_zone) values ('S01', 'Store', 'Street', 35, 139, 'Asia/Tokyo');
  insert into users (auth_id, email) select email, email from unnest('{${EMAILS}}'::text[]) email;
  insert into operators (email, role, invited_at) values ('boss@example.com', 'admin', now());
  insert into audit_log (at, actor, action, subject) values (now(), 'boss@example.com', 'operator.remove', 'k.ei@example.com');
  insert into answers (store_id, day, respondent_key, scores, score_total)
    select stores.id, day, respondent_key, '{3,3,3,3,3}', 15
    from stores, users, unnest('{2026-12-30,2026-12-31,2027-01-01,2027-01-02}'::date[]) day;
  insert into answers (store_id, day, respondent_key, scores, score_total)
    select id, '2027-01-03', gen_random_uuid(), '{3,3,3,3,3}', 15 from stores;
  insert into tickets (user_id, store_id, barcode, issued, scanned_at, day)
    select users.id, stores.id, email, false, now(), '2027-01-02' from stores, users;
  insert into lines (store_id, stylists, experience) select id, 1, '{}' from stores;
  insert into line_tickets (barcode, store_id, day, number, issued_at, steps, state, ended_at)
    select barcode, id, 1, number, now(), jsonb_build_array(jsonb_build_object('step', step, 'atMs', 0)), state, now()
    from stores, (values ('${EMAILS[0]}', 1, 'remove', 'cancelled'), ('${EMAILS[1]}', 2, 'miss', 'missed'),
      ('${EMAILS[2]}', 3, 'finish', 'done'), ('${EMAILS[3]}', 4, 'remove', 'cancelled')) place(barcode, number, step, state);
  update tickets set answered_at = now() where barcode = '${EMAILS[3]}';
  insert into draw_entries (month, user_id, first_stamp_at, issued)
    select month, id, now(), email like 'kei@%' from users, unnest('{2026-12,2027-01}'::text[]) month;
  insert into draws values ('2026-12', now(), '00', '2026-12', '', '[]', 5, 4);
  insert into push_outbox (user_id, wording, urgent, send_at) select id, '{}', true, now() from users limit 1;
  insert into identity_keys values ('1', '{}')`;

test("version 0.1.0's accounts become people, its scans with no cut are withdrawn, and its past draws stay", async () => {
  const { url, drop } = await scratchDatabase();
  const database = await connect({ url, dataDir: '' });
  onTestFinished(() => database.close().then(drop));
  await database.transaction(async (tx) => {
    await migrate(tx, knownMigrations().slice(0, 1));
    await tx.execute(sql.raw(STORED_BY_FIRST_RELEASE));
  });
  await database.transaction((tx) => migrate(tx));
  const { db } = database;

  const stored = await db.select().from(users);
  const accounts = EMAILS.map((email) => stored.find((user) => user.email === email));
  expect(accounts).toMatchObject(
    EMAILS.map((email) => ({ mailbox: mailboxOf(email), lastVisitedStore: 'S01' })),
  );
  expect(accounts.map(({ personKey }) => accounts.findIndex((user) => user.personKey === personKey))).toEqual(
    [0, 0, 2, 3, 4],
  );
  expect(accounts.map(({ roleEpoch }) => roleEpoch)).toEqual([0, 0, 1, 0, 0]);

  const given = await db.select().from(answers).orderBy(answers.day);
  expect(new Set(given.map(({ personKey }) => personKey)).size).toBe(5);
  expect(given.filter(({ counted }) => !counted)).toMatchObject(
    ['2026-12-31', '2027-01-02'].map((day) => ({ day, personKey: accounts[0].personKey })),
  );
  expect(given.filter(({ byOperator }) => byOperator)).toMatchObject(
    Array(4).fill({ personKey: accounts[3].personKey }),
  );

  const withdrawn = await db.select().from(tickets).where(isNotNull(tickets.withdrawnAt));
  expect(withdrawn.map(({ barcode }) => barcode).sort()).toEqual(EMAILS.slice(0, 2));

  const entries = await db.select().from(drawEntries);
  expect(entries.filter(({ duplicate }) => duplicate)).toMatchObject([
    { month: '2027-01', userId: accounts[0].id },
  ]);
  expect(await db.select().from(pushOutbox)).toMatchObject([{ lane: 'urgent' }]);
  expect(await db.$count(identityKeys)).toBe(0);
});
