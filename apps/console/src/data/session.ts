import { signOut } from '@salon/contract/auth';
import type { Operator } from '@salon/contract/operators';
import { createContext, use } from 'react';
import { api, onSessionEnded, setAccessToken } from './api.ts';
import { queryClient } from './queries.ts';

onSessionEnded(() => queryClient.resetQueries());

/** Forgets whatever was read before, so that nothing of one operator's stays for the next. */
export async function switchSession(accessToken: string | null): Promise<void> {
  setAccessToken(accessToken);
  await queryClient.resetQueries();
}

export async function endSession(): Promise<void> {
  await api(signOut, { body: { cookie: 'console' } });
  await switchSession(null);
}

export const OperatorContext = createContext<Operator | null>(null);

/** Who is signed in. For pages inside the frame. */
export function useOperator(): Operator {
  return use(OperatorContext) as Operator;
}
