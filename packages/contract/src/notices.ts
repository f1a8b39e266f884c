import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Id, Instant, StoreCode, text, translations } from './fields.ts';

export const NOTICE_CHARACTERS = 300;

const NoticeFields = v.object({
  text: text(NOTICE_CHARACTERS, 1),
  textTranslations: v.optional(translations(NOTICE_CHARACTERS), {}),
  /** Null for every store, present and future. */
  storeCodes: v.nullable(v.pipe(v.array(StoreCode), v.minLength(1), v.maxLength(10_000))),
  startsAt: Instant,
  endsAt: Instant,
});
export type NoticeFields = v.InferOutput<typeof NoticeFields>;

const Notice = v.object({ id: Id, ...NoticeFields.entries });
export type Notice = v.InferOutput<typeof Notice>;

const NoticeParams = v.object({ id: Id });

export const getNotices = endpoint({
  method: 'GET',
  path: '/notices',
  summary: 'The notices that have started and not ended, the latest to start first',
  access: 'public',
  /** `changesAt` is when a notice next starts or ends. */
  reply: v.object({ notices: v.array(Notice), changesAt: v.optional(Instant) }),
});

export const listNotices = endpoint({
  method: 'GET',
  path: '/operator/notices',
  summary: "The notices of the operator's stores: current, coming, and ended within 30 days",
  access: 'operator',
  reply: v.object({ notices: v.array(v.object({ ...Notice.entries, editable: v.boolean() })) }),
});

export const postNotice = endpoint({
  method: 'POST',
  path: '/operator/notices',
  summary: 'Post a notice. Staff may name only their own stores',
  access: 'operator',
  idempotent: true,
  body: NoticeFields,
  reply: Notice,
});

export const updateNotice = endpoint({
  method: 'PUT',
  path: '/operator/notices/:id',
  summary: 'Change a notice. Staff may change those that name only their own stores',
  access: 'operator',
  params: NoticeParams,
  body: NoticeFields,
  reply: Notice,
});

export const removeNotice = endpoint({
  method: 'DELETE',
  path: '/operator/notices/:id',
  summary: 'Take a notice down',
  access: 'operator',
  params: NoticeParams,
});
