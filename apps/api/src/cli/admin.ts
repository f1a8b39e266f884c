import { Email } from '@salon/contract/fields';
import * as v from 'valibot';
import { UserError } from '../base/user-error.ts';
import { makeAdmin } from '../features/operators/roles.ts';
import type { DataOptions } from './options.ts';
import { withData } from './with-data.ts';

export async function addAdmin(typed: string, options: DataOptions): Promise<void> {
  const parsed = v.safeParse(Email, typed);
  if (!parsed.success) throw new UserError(`"${typed}" is not an email address.`);
  const email = parsed.output;
  const added = await withData(options, (deps) => makeAdmin(deps, email));
  console.log(
    added ? `${email} is now an admin, and can sign in at /console/.` : `${email} is already an admin.`,
  );
}
