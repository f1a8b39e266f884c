import { isRefusal } from '@salon/contract/errors';
import { type ReactNode, useEffect } from 'react';
import { OperatorContext, useMe } from '../../data/session.ts';
import { ignoreDoubleTaps } from '../../ui/double-taps.ts';
import { Failed, Loading } from '../../ui/states.tsx';
import { Doorway } from '../sign-in/Doorway.tsx';
import { NotAnOperator } from '../sign-in/NotAnOperator.tsx';
import { SignIn } from '../sign-in/SignIn.tsx';
import { Frame } from './Frame.tsx';

export default function SignedIn(): ReactNode {
  useEffect(ignoreDoubleTaps, []);
  const me = useMe();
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
