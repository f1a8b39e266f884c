import { type Href, router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { serverNow } from '../../data/clock';
import { useDeviceValue, useIsLoaded } from '../../data/device-value';
import { type CodeHelp, CodeStep } from './CodeStep';
import { awaitsCode, challenge, leaveChallenge } from './challenge';
import { EmailStep } from './EmailStep';
import { useSession } from './session';

const PATH_OF_THE_APP = /^\/[a-z]/;

/** `?from=` is the screen that asked. A reload leaves no screen beneath this one to go back to. */
export function SignInScreen({ CodeHelp }: { CodeHelp: CodeHelp }): ReactNode {
  const { status } = useSession();
  const from = String(useLocalSearchParams().from);
  const sent = useDeviceValue(challenge);
  const loaded = useIsLoaded(challenge);
  const [openedAtMs] = useState(serverNow);

  useEffect(() => {
    if (status !== 'signed-in') return;
    if (router.canGoBack()) router.back();
    else router.replace((PATH_OF_THE_APP.test(from) ? from : '/me') as Href);
  }, [status, from]);

  if (!loaded || status === 'signed-in') return null;
  if (!sent || !awaitsCode(sent, openedAtMs)) return <EmailStep initial={sent?.email ?? ''} />;
  return <CodeStep challenge={sent} Help={CodeHelp} onBack={leaveChallenge} />;
}
