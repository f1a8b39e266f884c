import { matching } from '@salon/domain/text/search';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { commonStrings } from '../strings/common';
import { useStrings } from '../strings/language';
import type { FieldProps } from './Field';
import { Icon } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Perforation } from './Slip';
import { Text } from './Text';
import { TextField } from './TextField';
import { SPACE } from './theme';

export type OptionValue = string | number | null;

export interface Option<T extends OptionValue> {
  value: T;
  label: string;
  /** A second line in the sheet, which a search also reads. */
  detail?: string;
}

export interface SelectProps<T extends OptionValue> extends FieldProps {
  value: T | undefined;
  options: readonly Option<T>[];
  onChange: (value: T) => void;
  /** Shown while no option has the value. */
  placeholder?: string;
  /** Makes a long list searchable, and names its search: "Search stores". */
  searchLabel?: string;
  /** Smaller type, for several in a row. */
  compact?: boolean;
  disabled?: boolean;
}

const SCREENFUL_ROWS = 16;
const ROWS_ABOVE_CHOSEN = 3;

type Props<T extends OptionValue> = SelectProps<T> & { onClose: () => void };

export function OptionSheet<T extends OptionValue>(props: Props<T>): ReactNode {
  const { label, value, options, onChange, searchLabel, onClose } = props;
  const t = useStrings(commonStrings);
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => matching(options, query, (option) => `${option.label} ${option.detail ?? ''}`),
    [options, query],
  );
  // A list with no search opens at its chosen option.
  const chosenIndex = searchLabel ? 0 : options.findIndex((option) => option.value === value);
  const firstRows = Math.min(options.length, chosenIndex + SCREENFUL_ROWS);
  const list = useRef<FlatList<Option<T>>>(null);
  const placed = useRef(chosenIndex <= ROWS_ABOVE_CHOSEN);

  function showChosen(_width: number, height: number): void {
    if (placed.current || height === 0) return;
    placed.current = true;
    const offset = (height / firstRows) * (chosenIndex - ROWS_ABOVE_CHOSEN);
    list.current?.scrollToOffset({ offset, animated: false });
  }

  return (
    <Sheet title={label} onClose={onClose} list tall={Boolean(searchLabel)}>
      {searchLabel && (
        <TextField
          label={searchLabel}
          value={query}
          onChangeText={setQuery}
          inputMode="search"
          autoCorrect={false}
          style={{ padding: SPACE.l }}
        />
      )}
      <FlatList
        ref={list}
        data={matches}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={firstRows}
        onContentSizeChange={showChosen}
        windowSize={5}
        ItemSeparatorComponent={Perforation}
        ListEmptyComponent={
          <Text color="inkSoft" center style={{ padding: SPACE.xl }}>
            {t.noMatches}
          </Text>
        }
        renderItem={({ item }) => (
          <Row
            title={item.label}
            detail={item.detail}
            color={item.value === value ? 'accent' : 'ink'}
            trailing={item.value === value && <Icon icon={Check} color="accent" />}
            onPress={() => {
              onClose();
              onChange(item.value);
            }}
          />
        )}
      />
    </Sheet>
  );
}
