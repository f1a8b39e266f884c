import { isRefusal } from '@salon/contract/errors';
import { getOperatorMe } from '@salon/contract/operators';
import { type ReactNode, useEffect } from 'react';
import { useRead, useService } from '../../data/queries.ts';
import { OperatorContext } from '../../data/session.ts';
import { ignoreDoubleTaps } from '../../ui/double-taps.ts';
import { Failed, Loading } from '../../ui/states.tsx';
import { Doorway } from '../sign-in/Doorway.tsx';
import { NotAnOperator } from '../sign-in/NotAnOperator.tsx';
import { SignIn } from '../sign-in/SignIn.tsx';
import { Frame } from './Frame.tsx';

export default function SignedIn(): ReactNode {
  useService();
  useEffect(ignoreDoubleTaps, []);
  // Reading again on focus would clear the sign-in form of someone who has just been to fetch their code.
  const me = useRead(getOperatorMe, {}, { refetchOnWindowFocus: false, refetchOnReconnect: false });
  if (isRefusal(me.error, 'unauthenticated')) return <SignIn />;
  if (isRefusal(me.error, 'forbidden')) return <NotAnOperator />;
  if (me.isPending) return <Loading />;
  if (!me.data)
    return (
      <Doorway>
        <Failed error={me.error} onRetry={me.refetch} />
      </Doorway>
    );
  return (
    <OperatorContext value={me.data}>
      <Frame />
    </OperatorContext>
  );
}
