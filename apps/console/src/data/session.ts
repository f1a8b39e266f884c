import { signOut } from '@salon/contract/auth';
import { isRefusal } from '@salon/contract/errors';
import { getOperatorMe, type Operator } from '@salon/contract/operators';
import { SECOND_MS } from '@salon/domain/time/duration';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { api, onSessionEnded, setAccessToken } from './api.ts';
import { queryClient } from './queries.ts';

const ME_KEY = [getOperatorMe.path];
const ASK_EVERY_MS = 15 * SECOND_MS;

const otherTabs = new BroadcastChannel('salon-console-session');

/** Forgets whatever was read before, so that nothing of one operator's stays for the next. */
async function startOver(accessToken: string | null): Promise<void> {
  setAccessToken(accessToken);
  await queryClient.resetQueries();
}

onSessionEnded(() => startOver(null));
otherTabs.onmessage = () => startOver(null);

/** Every tab shares one cookie, so the others follow. */
export async function switchSession(accessToken: string | null): Promise<void> {
  otherTabs.postMessage('changed');
  await startOver(accessToken);
}

async function readMe(): Promise<Operator> {
  const me = await api(getOperatorMe).catch(async (error) => {
    // This session began before its operator was removed and invited again.
    if (!isRefusal(error, 'forbidden') || error.details?.reason !== 'sign_in_again') throw error;
    await api(signOut, { body: { cookie: 'console' } });
    setAccessToken(null);
    return api(getOperatorMe);
  });
  const before = queryClient.getQueryData<Operator>(ME_KEY);
  const grant = ({ role, storeCodes }: Operator): string => [role, ...storeCodes].join();
  if (before && grant(before) !== grant(me))
    void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== getOperatorMe.path });
  return me;
}

/** Who is signed in, kept up to date, so that a change of role or stores reaches an open console. */
export function useMe(): UseQueryResult<Operator> {
  // Reading again while signed out would clear the sign-in form of someone who has gone to fetch their code.
  const isSignedIn = ({ state }: { state: { data?: Operator } }): boolean => state.data !== undefined;
  return useQuery({
    queryKey: ME_KEY,
    queryFn: readMe,
    refetchInterval: (query) => isSignedIn(query) && ASK_EVERY_MS,
    refetchOnWindowFocus: isSignedIn,
    refetchOnReconnect: isSignedIn,
  });
}

export const OperatorContext = createContext<Operator | null>(null);

/** Who is signed in. For pages inside the frame. */
export function useOperator(): Operator {
  return use(OperatorContext) as Operator;
}
