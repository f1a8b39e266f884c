import type { Barcode } from '@salon/domain/visits/barcode';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useFormats } from '../../strings/format';
import { useStrings } from '../../strings/language';
import { ticketStrings } from '../../strings/tickets';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { Column, Inline } from '../../ui/layout';
import { Stub } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { requestAlertPermission } from '../alerts/permission';
import { backToSurvey } from './back-to-survey';
import type { Whose } from './unsent';
import { useSubmit } from './use-submit';
import { WhoseCut } from './WhoseCut';

/** Asks whose cut a ticket is, and sends it. */
export function ClaimTicket({ barcode, onAnother }: { barcode: Barcode; onAnother: () => void }): ReactNode {
  const t = useStrings(ticketStrings);
  const formats = useFormats();
  const { send, busy, failure, refused } = useSubmit(() => {
    backToSurvey();
    requestAlertPermission().catch(console.warn);
  });

  function claim({ childAgeBand, familyMemberId }: Whose): void {
    const body = {
      barcode: barcode.text,
      forChild: childAgeBand !== null,
      childAgeBand: childAgeBand ?? undefined,
    };
    send({ kind: 'scan', body, familyMemberId });
  }

  const question = (
    <>
      <Text variant="heading" level={2}>
        {t.whoFor}
      </Text>
      <WhoseCut confirmLabel={t.addTicket} busy={busy} onChoose={claim} />
    </>
  );

  return (
    <>
      <Stub
        tear={
          <>
            {failure && <Callout tone="danger" text={failure} />}
            {!refused && question}
          </>
        }
      >
        <Column gap="xs">
          <Inline justify="space-between" wrap>
            <Text variant="label" color="inkSoft">
              {t.ticketRead}
            </Text>
            <Text variant="label" color="inkSoft">
              {formats.day(barcode.date)}
            </Text>
          </Inline>
          <Text variant="figure">{barcode.text}</Text>
        </Column>
      </Stub>
      <Button kind={refused ? 'primary' : 'plain'} icon={ScanLine} label={t.another} onPress={onAnother} />
    </>
  );
}
