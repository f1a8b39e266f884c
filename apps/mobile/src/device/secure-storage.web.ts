import type { TokenVault } from './secure-storage';

export const tokenVault: TokenVault = { cookie: 'app', read: async () => undefined, write: async () => {} };
