import type { SessionCookie } from '@salon/contract/auth';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** Where the refresh token lives. */
export interface TokenVault {
  /** Set where the server keeps the token in a cookie, out of reach of this code. */
  cookie?: SessionCookie;
  read: () => Promise<string | undefined>;
  /** With no token, empties the vault. */
  write: (refreshToken: string | undefined) => Promise<void>;
}

const KEY = 'refresh-token';

export const tokenVault: TokenVault = {
  read: async () => (await getItemAsync(KEY)) ?? undefined,
  write: (refreshToken) => (refreshToken ? setItemAsync(KEY, refreshToken) : deleteItemAsync(KEY)),
};
