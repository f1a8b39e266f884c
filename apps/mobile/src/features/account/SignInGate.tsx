import { useLocalSearchParams, usePathname } from 'expo-router';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { useStrings } from '../../strings/language';
import { signInStrings } from '../../strings/sign-in';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { goTo } from '../../ui/link-props';
import { Slip } from '../../ui/Slip';
import { Loading } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useSession } from './session';
import { useSignInOutage } from './sign-in-outage';

interface Props {
  /** What an account is needed for. */
  reason: string;
  children?: ReactNode;
}

export function signInPath(from: string): string {
  return `/sign-in?from=${encodeURIComponent(from)}`;
}

/** Its children for a customer who is signed in, and the way to sign in for anyone else. */
export function SignInGate({ reason, children }: Props): ReactNode {
  const t = useStrings(signInStrings);
  const { status } = useSession();
  const outage = useSignInOutage();
  const path = usePathname();
  const search = new URLSearchParams(useLocalSearchParams<Record<string, string>>());
  if (status === 'loading') return <Loading />;

  const signedIn = status === 'signed-in';
  // A customer who is signed in and offline is told so by each screen, beside its last value.
  const unavailable = outage === 'provider' || (outage === 'server' && !signedIn);
  return (
    <>
      {unavailable && <Callout tone="warn" text={t.unavailable} />}
      {signedIn ? (
        children
      ) : (
        <Slip>
          <Text>{reason}</Text>
          <Button
            kind="primary"
            icon={LogIn}
            label={t.signIn}
            onPress={() => goTo(signInPath(`${path}?${search}`))}
          />
        </Slip>
      )}
    </>
  );
}
