import type { SatisfactionFilters } from '@salon/contract/satisfaction';
import { AGE_BANDS, STYLES } from '@salon/domain/people/profile';
import { FILTER_GENDERS } from '@salon/domain/visits/satisfaction';
import { type ReactNode, useState } from 'react';
import { commonStrings } from '../../strings/common';
import { useStrings } from '../../strings/language';
import { mapStrings } from '../../strings/map';
import { ageBandStrings, genderStrings, styleStrings } from '../../strings/profile';
import { Button } from '../../ui/Button';
import { Inline, useIsCramped } from '../../ui/layout';
import { Select } from '../../ui/Select';
import { Sheet } from '../../ui/Sheet';

interface FilterProps<T extends string> {
  values: readonly T[];
  words: Record<NoInfer<T> | 'label', string>;
  value: T | undefined;
  onChange: (value: T | undefined) => void;
}

function Filter<T extends string>({ values, words, value, onChange }: FilterProps<T>): ReactNode {
  const any = { value: null, label: useStrings(commonStrings).any };
  return (
    <Select<T | null>
      compact
      label={words.label}
      value={value ?? null}
      options={[any, ...values.map((each) => ({ value: each, label: words[each] }))]}
      onChange={(chosen) => onChange(chosen ?? undefined)}
      style={{ flexGrow: 1 }}
    />
  );
}

interface Props {
  filters: SatisfactionFilters;
  onChange: (filters: SatisfactionFilters) => void;
}

/** With large text the three would leave the map no room, so they move into a sheet. */
export function FaceFilters({ filters, onChange }: Props): ReactNode {
  const t = useStrings(mapStrings);
  const common = useStrings(commonStrings);
  const cramped = useIsCramped();
  const [open, setOpen] = useState(false);
  const selects = (
    <>
      <Filter
        values={FILTER_GENDERS}
        words={useStrings(genderStrings)}
        value={filters.gender}
        onChange={(gender) => onChange({ ...filters, gender })}
      />
      <Filter
        values={AGE_BANDS}
        words={useStrings(ageBandStrings)}
        value={filters.ageBand}
        onChange={(ageBand) => onChange({ ...filters, ageBand })}
      />
      <Filter
        values={STYLES}
        words={useStrings(styleStrings)}
        value={filters.style}
        onChange={(style) => onChange({ ...filters, style })}
      />
    </>
  );
  if (!cramped)
    return (
      <Inline align="flex-end" wrap>
        {selects}
      </Inline>
    );

  const count = Object.values(filters).filter(Boolean).length;
  return (
    <>
      <Button compact label={count ? t.filtersOn(count) : t.filters} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t.filters} onClose={() => setOpen(false)}>
          {selects}
          <Button label={common.done} kind="primary" onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
