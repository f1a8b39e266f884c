import { type Call, type ClientOptions, createClient } from '@salon/contract/client';
import { noteServerTime } from './clock';

/** The server's origin. The web app is served by it, and so needs none. */
export const API_URL: string = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/$/, '');

type Credentials = Required<Pick<ClientOptions, 'token' | 'renewToken'>>;

let credentials: Credentials | undefined;

/** The session calls this once, so that `data/` depends on no feature. */
export function provideCredentials(source: Credentials): void {
  credentials = source;
}

export const api: Call = createClient({
  baseUrl: API_URL,
  token: () => credentials?.token() ?? null,
  renewToken: async () => (await credentials?.renewToken()) ?? null,
  onServerTime: noteServerTime,
});
