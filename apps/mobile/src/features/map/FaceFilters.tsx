import type { SatisfactionFilters } from '@salon/contract/satisfaction';
import { AGE_BANDS, STYLES } from '@salon/domain/profile';
import { FILTER_GENDERS } from '@salon/domain/satisfaction';
import type { ReactNode } from 'react';
import { commonStrings } from '../../strings/common';
import { ageBandStrings, genderStrings, styleStrings } from '../../strings/profile';
import { useStrings } from '../../strings/translate';
import { Inline } from '../../ui/layout';
import { Select } from '../../ui/Select';

interface FilterProps<T extends string> {
  values: readonly T[];
  words: (key: NoInfer<T> | 'label') => string;
  value: T | undefined;
  onChange: (value: T | undefined) => void;
}

function Filter<T extends string>({ values, words, value, onChange }: FilterProps<T>): ReactNode {
  const any = { value: null, label: useStrings(commonStrings)('any') };
  return (
    <Select<T | null>
      label={words('label')}
      value={value ?? null}
      options={[any, ...values.map((each) => ({ value: each, label: words(each) }))]}
      onChange={(chosen) => onChange(chosen ?? undefined)}
      style={{ flex: 1 }}
    />
  );
}

interface Props {
  filters: SatisfactionFilters;
  onChange: (filters: SatisfactionFilters) => void;
}

export function FaceFilters({ filters, onChange }: Props): ReactNode {
  return (
    <Inline align="flex-end">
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
    </Inline>
  );
}
