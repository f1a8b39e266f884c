import { type FamilyMember, isSameName, NAME_CHARACTERS } from '@salon/domain/charts/family';
import { CHILD_AGE_BANDS, type ChildAgeBand } from '@salon/domain/people/profile';
import { CUT_INTERVAL_DAYS } from '@salon/domain/people/reminder';
import { type ReactNode, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { commonStrings } from '../../strings/common';
import { familyStrings } from '../../strings/family';
import { useStrings } from '../../strings/language';
import { ageBandStrings } from '../../strings/profile';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { DiscardSheet } from '../../ui/confirm-discard';
import { Select } from '../../ui/Select';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { useAttempt } from '../../ui/use-attempt';
import { addFamilyMember, updateFamilyMember, useFamily } from './family';

/** Adds a person or, given a `member`, changes their name and age band. */
export function MemberSheet({ member, onClose }: { member?: FamilyMember; onClose: () => void }): ReactNode {
  const t = useStrings(familyStrings);
  const common = useStrings(commonStrings);
  const ages = useStrings(ageBandStrings);
  const writing = useAttempt();
  const opened = member ?? { name: '', ageBand: 'child' as const };
  const [id] = useState(() => member?.id ?? uuid());
  const [name, setName] = useState(opened.name);
  const [ageBand, setAgeBand] = useState<ChildAgeBand | null>(opened.ageBand);
  const [submitted, setSubmitted] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const fields = { name: name.trim(), ageBand };
  const changed = fields.name !== opened.name || ageBand !== opened.ageBand;
  const taken = useFamily().some((other) => other.id !== id && isSameName(other.name, name));
  const problem = !fields.name ? t.nameMissing : taken ? t.nameTaken : undefined;

  function write(): Promise<void> {
    if (member) return updateFamilyMember(id, () => fields);
    const habit = { lastCutAtMs: null, cutIntervalDays: CUT_INTERVAL_DAYS.usual, reminderOn: false };
    return addFamilyMember({ id, ...fields, ...habit });
  }

  async function save(): Promise<void> {
    setSubmitted(true);
    if (!problem && !writing.busy && (await writing.run(write))) onClose();
  }

  return (
    <Sheet title={member ? t.edit(member.name) : t.add} onClose={changed ? () => setLeaving(true) : onClose}>
      <TextField
        label={t.name}
        hint={t.nameHint}
        error={submitted ? problem : undefined}
        value={name}
        autoComplete="off"
        maxCharacters={NAME_CHARACTERS}
        onChangeText={setName}
        onSubmitEditing={save}
      />
      <Select
        label={ages.label}
        value={ageBand}
        options={[
          ...CHILD_AGE_BANDS.map((value) => ({ value, label: ages[value] })),
          { value: null, label: t.adult },
        ]}
        onChange={setAgeBand}
      />
      {writing.failed && <Callout tone="danger" text={common.notSaved} />}
      <Button label={common.save} kind="primary" busy={writing.busy} onPress={save} />
      {leaving && <DiscardSheet onAnswer={(agreed) => (agreed ? onClose() : setLeaving(false))} />}
    </Sheet>
  );
}
