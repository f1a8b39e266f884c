import { Refusal } from '@salon/contract/errors';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { commonStrings } from '../../strings/common';
import { errorText } from '../../strings/errors';
import { useStrings } from '../../strings/language';
import { ticketStrings } from '../../strings/tickets';
import { Callout } from '../../ui/Callout';
import { Link } from '../../ui/Link';
import { forget, sendUnsent, useUnsent } from './unsent';

/** Scans that wait for a connection, and whatever was refused when it was finally sent. */
export function UnsentCallouts(): ReactNode {
  const t = useStrings(ticketStrings);
  const common = useStrings(commonStrings);
  return useUnsent().map(({ key, write, refused }) => {
    const barcode = write.kind === 'scan' ? write.body.barcode : null;
    if (refused) {
      const reason = errorText(new Refusal(refused, refused));
      return (
        <Callout
          key={key}
          tone="danger"
          text={barcode ? t.scanRefused(barcode, reason) : t.answerRefused(reason)}
        >
          <Link label={common.close} onPress={() => void forget(key)} />
        </Callout>
      );
    }
    return (
      barcode && (
        <Callout key={key} tone="warn" icon={WifiOff} text={t.scanKept(barcode)}>
          <Link label={t.sendNow} onPress={() => sendUnsent().catch(console.warn)} />
        </Callout>
      )
    );
  });
}
