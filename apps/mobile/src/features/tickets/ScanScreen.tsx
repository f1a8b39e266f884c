import { type Barcode, parseBarcode } from '@salon/domain/visits/barcode';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { feel } from '../../device/haptics';
import { useStrings } from '../../strings/language';
import { ticketStrings } from '../../strings/tickets';
import { Screen } from '../../ui/Screen';
import { SignInGate } from '../account/SignInGate';
import { backToSurvey } from './back-to-survey';
import { ClaimTicket } from './ClaimTicket';
import { ReadTicket } from './ReadTicket';

/** `?barcode=` comes from a ticket's own web page, and skips the camera. */
export function ScanScreen(): ReactNode {
  const t = useStrings(ticketStrings);
  const given = useLocalSearchParams().barcode;
  const [barcode, setBarcode] = useState<Barcode | null>(() => parseBarcode(String(given ?? '')));

  useEffect(() => {
    if (barcode) feel('tap');
  }, [barcode]);

  return (
    <Screen back={backToSurvey} title={t.scan}>
      <SignInGate reason={t.signInReason}>
        {barcode ? (
          <ClaimTicket barcode={barcode} onAnother={() => setBarcode(null)} />
        ) : (
          <ReadTicket onRead={(read) => setBarcode((first) => first ?? read)} />
        )}
      </SignInGate>
    </Screen>
  );
}
