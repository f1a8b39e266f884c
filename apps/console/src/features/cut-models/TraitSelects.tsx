import { Group, NativeSelect } from '@mantine/core';
import { MODEL_GENDERS, MODEL_LENGTHS, type ModelGender, type ModelLength } from '@salon/contract/cut-models';
import type { ReactNode } from 'react';
import { cutModelsStrings } from '../../strings/cut-models.ts';
import { useStrings } from '../../strings/language.ts';

export interface Traits {
  gender: ModelGender;
  length: ModelLength;
}

export function TraitSelects({
  value,
  onChange,
}: {
  value: Traits;
  onChange: (changes: Partial<Traits>) => void;
}): ReactNode {
  const t = useStrings(cutModelsStrings);
  return (
    <Group gap="xs" grow>
      <NativeSelect
        label={t.gender}
        data={MODEL_GENDERS.map((gender) => ({ value: gender, label: t[gender] }))}
        value={value.gender}
        onChange={(event) => onChange({ gender: event.currentTarget.value as ModelGender })}
      />
      <NativeSelect
        label={t.length}
        data={MODEL_LENGTHS.map((length) => ({ value: length, label: t[length] }))}
        value={value.length}
        onChange={(event) => onChange({ length: event.currentTarget.value as ModelLength })}
      />
    </Group>
  );
}
