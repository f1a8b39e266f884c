import { refreshSession } from '@salon/contract/auth';
import { connect, type DatabaseLocation } from '../../apps/api/src/db/open.ts';
import type { Api } from '../../apps/api/src/testing/request.ts';
import { tableContents } from '../../apps/api/src/testing/table-contents.ts';

/** What a release's fixtures must still show when a later version opens them. */
export interface Expected {
  now: string;
  /** Made-up sessions, which must outlive an upgrade like everything else. */
  refreshTokens: { admin: string; customer: string };
  deviceKey: string;
  rowCounts: Record<string, number>;
  replies: Record<string, unknown>;
}

export async function rowCounts(location: DatabaseLocation): Promise<Record<string, number>> {
  const database = await connect(location);
  const contents = await tableContents(database.db).finally(() => database.close());
  return Object.fromEntries(
    Object.entries(contents).map(([table, text]) => [table, Number.parseInt(text, 10)]),
  );
}

/** The stored data as its users see it. */
export async function observe(
  api: Api,
  { refreshTokens, deviceKey }: Pick<Expected, 'refreshTokens' | 'deviceKey'>,
): Promise<Record<string, unknown>> {
  const tokenFor = async (refreshToken: string): Promise<string> =>
    (await api.call(refreshSession, { body: { refreshToken } })).accessToken;
  const readers: [token: string | undefined, paths: string[]][] = [
    [undefined, ['/stores', '/stores/S02/forecast', '/notices']],
    [await tokenFor(refreshTokens.customer), ['/me', '/tickets', '/stamps', '/check-ins/latest']],
    [
      await tokenFor(refreshTokens.admin),
      ['/operator/draws', '/operator/operators', '/operator/audit', '/operator/chain', '/operator/messages'],
    ],
    [deviceKey, ['/counter/device', '/counter/bookings']],
  ];
  const replies: Record<string, unknown> = {};
  for (const [token, paths] of readers)
    for (const path of paths) {
      const { status, text, json } = await api.request('GET', path, { token });
      if (status !== 200) throw new Error(`${path}: ${text}`);
      replies[path] = json;
    }
  const [model] = (await api.request('GET', '/cut-models')).json.models;
  replies.modelImageBytes = (await (await fetch(new URL(model.imageUrl, api.url))).arrayBuffer()).byteLength;
  return replies;
}
