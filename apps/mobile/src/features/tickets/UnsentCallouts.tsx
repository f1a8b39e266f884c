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

/** Scans and corrections that wait to be sent, and whatever was refused when it was finally sent. */
export function UnsentCallouts(): ReactNode {
  const t = useStrings(ticketStrings);
  const common = useStrings(commonStrings);
  return useUnsent().map(({ key, write, refused, serverFailed }) => {
    const barcode = write.kind === 'scan' ? write.body.barcode : null;
    if (refused) {
      const reason = errorText(new Refusal(refused, refused));
      return (
        <Callout
          key={key}
          tone="danger"
          text={
            barcode
              ? t.scanRefused(barcode, reason)
              : write.kind === 'answer'
                ? t.answerRefused(reason)
                : t.changeRefused(reason)
          }
        >
          <Link label={common.close} onPress={() => void forget(key)} />
        </Callout>
      );
    }
    return (
      write.kind !== 'answer' && (
        <Callout
          key={key}
          tone="warn"
          icon={serverFailed ? undefined : WifiOff}
          text={barcode ? t[serverFailed ? 'scanKeptForServer' : 'scanKept'](barcode) : t.changeKept}
        >
          <Link label={t.sendNow} onPress={() => sendUnsent().catch(console.warn)} />
        </Callout>
      )
    );
  });
}
