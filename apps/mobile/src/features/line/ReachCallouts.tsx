import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { useStrings } from '../../strings/language';
import { queueStrings } from '../../strings/queue';
import { Callout } from '../../ui/Callout';
import { Link } from '../../ui/Link';
import { PushOffer } from '../account/PushOffer';
import { usePushArrives } from '../alerts/push-state';

/** From Android 12 an alarm is exact only with a permission of its own, which has no dialog. */
const ANDROID_12 = 31;
const ALARM_SETTINGS = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

/** What someone who waits must know, or can do, when the server's pushes do not come to this device. */
export function ReachCallouts({ booked, travelling }: { booked: boolean; travelling: boolean }): ReactNode {
  const t = useStrings(queueStrings);
  if (usePushArrives()) return null;
  return (
    <>
      <PushOffer otherwise={<Callout text={booked ? t.lookHere : t.keepOpen} />} />
      {travelling && Platform.OS === 'android' && Platform.Version >= ANDROID_12 && (
        <Callout icon={AlarmClock} text={t.lateAlarms}>
          <Link label={t.allowAlarms} onPress={() => Linking.sendIntent(ALARM_SETTINGS)} />
        </Callout>
      )}
    </>
  );
}
