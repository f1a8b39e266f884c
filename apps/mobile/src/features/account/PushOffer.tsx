import { getPushKey } from '@salon/contract/push';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useDeviceValue } from '../../data/device-value';
import { useApiQuery } from '../../data/queries';
import { useService } from '../../data/service';
import { alertStrings } from '../../strings/alerts';
import { commonStrings } from '../../strings/common';
import { useStrings } from '../../strings/language';
import { Callout } from '../../ui/Callout';
import { Link } from '../../ui/Link';
import { SettingsLink } from '../../ui/SettingsLink';
import { requestPushPermission, usePushPermission } from '../alerts/permission';
import { pushState } from '../alerts/push-state';
import { useSession } from './session';
import { refreshSettings } from './settings';

function useServerPushes(): boolean {
  const onWeb = Platform.OS === 'web';
  const key = useApiQuery(getPushKey, undefined, { enabled: onWeb }).data?.publicKey;
  const toPhones = useService()?.push;
  return Boolean(onWeb ? key : toPhones);
}

/** The step that would let the server reach this device with the app closed. `otherwise` shows when there is none. */
export function PushOffer({ otherwise }: { otherwise?: ReactNode }): ReactNode {
  const t = useStrings(alertStrings);
  const common = useStrings(commonStrings);
  const permission = usePushPermission();
  const state = useDeviceValue(pushState);
  const signedIn = useSession().status === 'signed-in';
  if (!useServerPushes() || !signedIn) return otherwise;

  if (permission === 'needs_install') return <Callout icon={Bell} text={t.needsInstall} />;
  if (permission === 'undetermined')
    return (
      <Callout icon={Bell} text={t.offer}>
        <Link label={t.turnOn} onPress={() => requestPushPermission().catch(console.warn)} />
      </Callout>
    );
  if (permission === 'denied')
    return (
      <Callout icon={BellOff} text={t.blocked}>
        <SettingsLink />
      </Callout>
    );
  if (state !== 'failed') return otherwise;
  return (
    <Callout tone="warn" icon={BellOff} text={t.failed}>
      <Link label={common.retry} onPress={refreshSettings} />
    </Callout>
  );
}
