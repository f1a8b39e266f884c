import { listMessages, markMessage, sendMessage } from '@salon/contract/messages';
import { MESSAGES_KEPT_DAYS } from '@salon/domain/chain/retention';
import { DAY_MS } from '@salon/domain/time/duration';
import { lt } from 'drizzle-orm';
import type { Feature } from '../../http/feature.ts';
import { route } from '../../http/route.ts';
import { setDealtWith } from './mark-message.ts';
import { messagesFrom, readInbox } from './queries.ts';
import { messages } from './schema.ts';
import { addMessage } from './send-message.ts';

export const messagesFeature: Feature = {
  routes: [
    route(sendMessage, ({ deps, actor, params, body, idempotencyKey }) =>
      addMessage(deps, actor.userId, { storeCode: params.code, text: body.text }, idempotencyKey),
    ),
    route(listMessages, ({ deps, actor, query }) => readInbox(deps.db, actor, query)),
    route(markMessage, ({ deps, actor, params, body }) =>
      setDealtWith(deps, actor, params.id, body.dealtWith),
    ),
  ],
  jobs: [
    {
      name: 'forget-old-messages',
      cron: '45 3 * * *',
      run: ({ db, clock }) =>
        db.delete(messages).where(lt(messages.dealtWithAt, clock.now() - MESSAGES_KEPT_DAYS * DAY_MS)),
    },
  ],
  personalData: { export: async (db, userId) => ({ messages: await messagesFrom(db, userId) }) },
};
