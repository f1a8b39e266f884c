import * as v from 'valibot';

export const Notice = v.object({
  /** Scheduling an id again replaces it. Ids that start with `account.` are cancelled at sign-out. */
  id: v.string(),
  /** By the server's clock. When it has passed, the notice shows at once. */
  atMs: v.number(),
  title: v.string(),
  body: v.string(),
  /** The screen that a tap opens. */
  route: v.string(),
});

export type Notice = v.InferOutput<typeof Notice>;

export type NoticePermission = 'granted' | 'denied' | 'undetermined';
