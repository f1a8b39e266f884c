import { type ComboboxItem, MultiSelect, type OptionsFilter, Select } from '@mantine/core';
import { matching } from '@salon/domain/text/search';
import { type CSSProperties, type ReactNode, useMemo } from 'react';
import { storeLabel, useMyStores } from '../data/stores.ts';
import { commonStrings } from '../strings/common.ts';
import { useLanguage, useStrings } from '../strings/language.ts';
import { describeError } from '../strings/refusals.ts';

/** Drawing every store of a large chain would make the list slow to open; typing finds the rest. */
const SHOWN_OPTIONS = 30;

const filter: OptionsFilter = ({ options, search }) =>
  matching(options as ComboboxItem[], search, ({ label }) => label).slice(0, SHOWN_OPTIONS);

interface SharedProps {
  label: string;
  placeholder: string;
  nothingFoundMessage: string;
  data: ComboboxItem[];
  error: ReactNode;
  filter: OptionsFilter;
  searchable: true;
  withScrollArea: false;
  styles: { options: CSSProperties };
}

interface PickerProps<Value, Chosen> {
  value: Value;
  onChange: (value: Chosen) => void;
  label?: string;
  error?: ReactNode;
}

function useSharedProps({ label, error }: { label?: string; error?: ReactNode }): SharedProps {
  const t = useStrings(commonStrings);
  const language = useLanguage();
  const { stores, error: failure } = useMyStores();
  return {
    label: label ?? t.store,
    placeholder: t.storeSearchHint,
    nothingFoundMessage: stores ? t.noStoreFound : t.loading,
    data: useMemo(
      () => stores?.map(({ code, name }) => ({ value: code, label: storeLabel({ code, name }) })) ?? [],
      [stores],
    ),
    error: failure ? describeError(failure, language) : error,
    filter,
    searchable: true,
    // The list itself scrolls, so that the arrow keys in the field count as its keyboard access.
    withScrollArea: false,
    styles: { options: { maxHeight: 240, overflowY: 'auto' } },
  };
}

/** Chooses one of the operator's stores, by code. */
export function StorePicker(props: PickerProps<string | null, string>): ReactNode {
  const shared = useSharedProps(props);
  return (
    <Select
      {...shared}
      // When the stores come, the chosen one's name would replace what has been typed.
      disabled={shared.data.length === 0}
      w={320}
      maw="100%"
      value={props.value}
      allowDeselect={false}
      onChange={(code) => code && props.onChange(code)}
      onFocus={(event) => event.currentTarget.select()}
    />
  );
}

export function StoresPicker(props: PickerProps<string[], string[]>): ReactNode {
  return <MultiSelect {...useSharedProps(props)} value={props.value} onChange={props.onChange} />;
}
