import * as v from 'valibot';

export const Alert = v.object({
  /** Scheduling an id again replaces it. Ids that start with `account.` are cancelled at sign-out. */
  id: v.string(),
  /** By the server's clock. When it has passed, the alert shows at once. */
  atMs: v.number(),
  title: v.string(),
  body: v.string(),
  /** The screen that a tap opens. */
  route: v.string(),
});

export type Alert = v.InferOutput<typeof Alert>;

export type AlertPermission = 'granted' | 'denied' | 'undetermined';
