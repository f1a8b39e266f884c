import { CHILD_AGE_BANDS, type ChildAgeBand } from '@salon/domain/people/profile';
import type { Barcode } from '@salon/domain/visits/barcode';
import Baby from 'lucide-react-native/icons/baby';
import ScanLine from 'lucide-react-native/icons/scan-line';
import User from 'lucide-react-native/icons/user';
import { type ReactNode, useState } from 'react';
import { useFormats } from '../../strings/format';
import { useStrings } from '../../strings/language';
import { ageBandStrings } from '../../strings/profile';
import { ticketStrings } from '../../strings/tickets';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { Chip } from '../../ui/Chip';
import { Column, Inline } from '../../ui/layout';
import { Select } from '../../ui/Select';
import { Stub } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { requestAlertPermission } from '../alerts/permission';
import { useFamily } from '../family/family';
import { backToSurvey } from './back-to-survey';
import { useSubmit } from './use-submit';

interface Child {
  ageBand: ChildAgeBand;
  familyMemberId?: string;
}

function ChildFields({ child, onChange }: { child: Child; onChange: (child: Child) => void }): ReactNode {
  const t = useStrings(ticketStrings);
  const bands = useStrings(ageBandStrings);
  const children = useFamily().flatMap(({ id, name, ageBand }) => (ageBand ? [{ id, name, ageBand }] : []));
  return (
    <>
      {children.length > 0 && (
        <Inline wrap>
          {children.map(({ id, name, ageBand }) => {
            const selected = id === child.familyMemberId;
            return (
              <Chip
                key={id}
                label={name}
                selected={selected}
                onPress={() => onChange({ ageBand, familyMemberId: selected ? undefined : id })}
              />
            );
          })}
        </Inline>
      )}
      <Select
        label={t.childAge}
        hint={children.length > 0 ? t.namesStay : undefined}
        value={child.ageBand}
        options={CHILD_AGE_BANDS.map((value) => ({ value, label: bands[value] }))}
        onChange={(ageBand) => onChange({ ...child, ageBand })}
      />
    </>
  );
}

/** Asks whose cut a ticket is, and sends it. */
export function ClaimTicket({ barcode, onAnother }: { barcode: Barcode; onAnother: () => void }): ReactNode {
  const t = useStrings(ticketStrings);
  const formats = useFormats();
  const [child, setChild] = useState<Child>();
  const { send, busy, failure, refused } = useSubmit(() => {
    backToSurvey();
    requestAlertPermission().catch(console.warn);
  });

  function claim(forChild?: Child): void {
    setChild(forChild);
    const body = { barcode: barcode.text, forChild: Boolean(forChild), childAgeBand: forChild?.ageBand };
    send({ kind: 'scan', body, familyMemberId: forChild?.familyMemberId });
  }

  const question = (
    <>
      <Text variant="heading" level={2}>
        {t.whoFor}
      </Text>
      <Button
        kind={child ? 'secondary' : 'primary'}
        icon={User}
        label={t.forMe}
        busy={busy && !child}
        onPress={() => claim()}
      />
      {child ? (
        <>
          <Text variant="label" color="inkSoft" level={3}>
            {t.forChild}
          </Text>
          <ChildFields child={child} onChange={setChild} />
          <Button kind="primary" icon={Baby} label={t.addTicket} busy={busy} onPress={() => claim(child)} />
        </>
      ) : (
        <Button
          icon={Baby}
          label={t.forChild}
          disabled={busy}
          onPress={() => setChild({ ageBand: 'child' })}
        />
      )}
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
