import { Combobox, type ComboboxItem, InputBase, MultiSelect, useCombobox } from '@mantine/core';
import { matching } from '@salon/domain/text/search';
import { type ReactNode, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { storeLabel, useMyStores } from '../data/stores.ts';
import { commonStrings } from '../strings/common.ts';
import { useLanguage, useStrings } from '../strings/language.ts';
import { describeError } from '../strings/refusals.ts';

/** Drawing every store of a large chain would make the list slow to open; typing finds the rest. */
const SHOWN_OPTIONS = 30;

/** The list itself scrolls, so that the arrow keys in the field count as its keyboard access. */
const LIST_STYLE = { maxHeight: 240, overflowY: 'auto' } as const;

function found(options: ComboboxItem[], search: string): ComboboxItem[] {
  return matching(options, search, ({ label }) => label).slice(0, SHOWN_OPTIONS);
}

interface PickerProps<Value, Chosen> {
  value: Value;
  onChange: (value: Chosen) => void;
  label?: string;
  error?: ReactNode;
}

interface Choices {
  field: { label: string; placeholder: string; error: ReactNode };
  options: ComboboxItem[];
  nothingFound: string;
}

function useChoices({ label, error }: { label?: string; error?: ReactNode }): Choices {
  const t = useStrings(commonStrings);
  const language = useLanguage();
  const { stores, error: failure } = useMyStores();
  return {
    field: {
      label: label ?? t.store,
      placeholder: t.storeSearchHint,
      error: failure ? describeError(failure, language) : error,
    },
    options: useMemo(
      () => stores?.map((store) => ({ value: store.code, label: storeLabel(store) })) ?? [],
      [stores],
    ),
    nothingFound: stores ? t.noStoreFound : t.loading,
  };
}

/**
 * Chooses one of the operator's stores, by code. Mantine's Select writes the chosen name over its text whenever the
 * choice or the list changes, even in mid-typing. Here only typing changes what was typed.
 */
export function StorePicker({ value, onChange, ...props }: PickerProps<string | null, string>): ReactNode {
  const { field, options, nothingFound } = useChoices(props);
  const [typed, setTyped] = useState<string | null>(null);
  const combobox = useCombobox({ onDropdownClose: () => combobox.resetSelectedOption() });
  const input = useRef<HTMLInputElement>(null);
  const name = typed === null ? (options.find((option) => option.value === value)?.label ?? '') : null;
  const shown = found(options, typed ?? '');

  // A name in the focused field is always selected, so that typing replaces it.
  function selectName(): void {
    if (name && document.activeElement === input.current) input.current?.select();
  }
  useLayoutEffect(selectName);

  function close(): void {
    setTyped(null);
    combobox.closeDropdown();
  }

  return (
    <Combobox
      store={combobox}
      onOptionSubmit={(code) => {
        onChange(code);
        close();
      }}
    >
      <Combobox.Target withExpandedAttribute>
        <InputBase
          {...field}
          ref={input}
          w={320}
          maw="100%"
          value={typed ?? name ?? ''}
          rightSection={<Combobox.Chevron />}
          rightSectionPointerEvents="none"
          onChange={(event) => {
            setTyped(event.currentTarget.value);
            combobox.openDropdown();
            combobox.resetSelectedOption();
          }}
          onFocus={selectName}
          onClick={() => {
            selectName();
            combobox.openDropdown();
          }}
          onBlur={close}
        />
      </Combobox.Target>
      <Combobox.Dropdown>
        <Combobox.Options aria-label={field.label} style={LIST_STYLE}>
          {shown.map((option) => (
            <Combobox.Option
              key={option.value}
              value={option.value}
              fw={option.value === value ? 700 : undefined}
            >
              {option.label}
            </Combobox.Option>
          ))}
          {shown.length === 0 && <Combobox.Empty>{nothingFound}</Combobox.Empty>}
        </Combobox.Options>
      </Combobox.Dropdown>
    </Combobox>
  );
}

export function StoresPicker({ value, onChange, ...props }: PickerProps<string[], string[]>): ReactNode {
  const { field, options, nothingFound } = useChoices(props);
  return (
    <MultiSelect
      {...field}
      data={options}
      value={value}
      onChange={onChange}
      searchable
      filter={({ search }) => found(options, search)}
      nothingFoundMessage={nothingFound}
      withScrollArea={false}
      styles={{ options: LIST_STYLE }}
    />
  );
}
