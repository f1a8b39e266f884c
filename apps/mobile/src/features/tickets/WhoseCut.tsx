import { CHILD_AGE_BANDS, type ChildAgeBand } from '@salon/domain/people/profile';
import Baby from 'lucide-react-native/icons/baby';
import User from 'lucide-react-native/icons/user';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../../strings/language';
import { ageBandStrings } from '../../strings/profile';
import { ticketStrings } from '../../strings/tickets';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Inline } from '../../ui/layout';
import { Select } from '../../ui/Select';
import { Text } from '../../ui/Text';
import { useFamily } from '../family/family';
import type { Whose } from './unsent';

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

interface Props {
  /** The button that confirms a child. */
  confirmLabel: string;
  busy: boolean;
  onChoose: (whose: Whose) => void;
}

/** "For me" or "For a child". */
export function WhoseCut({ confirmLabel, busy, onChoose }: Props): ReactNode {
  const t = useStrings(ticketStrings);
  const [child, setChild] = useState<Child>();

  function chooseMe(): void {
    setChild(undefined);
    onChoose({ childAgeBand: null });
  }

  return (
    <>
      <Button
        kind={child ? 'secondary' : 'primary'}
        icon={User}
        label={t.forMe}
        busy={busy && !child}
        onPress={chooseMe}
      />
      {child ? (
        <>
          <Text variant="label" color="inkSoft" level={3}>
            {t.forChild}
          </Text>
          <ChildFields child={child} onChange={setChild} />
          <Button
            kind="primary"
            icon={Baby}
            label={confirmLabel}
            busy={busy}
            onPress={() => onChoose({ childAgeBand: child.ageBand, familyMemberId: child.familyMemberId })}
          />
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
}
