import { matching } from '@salon/domain/search';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { commonStrings } from '../strings/common';
import { useStrings } from '../strings/translate';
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
  disabled?: boolean;
}

type Props<T extends OptionValue> = SelectProps<T> & { onClose: () => void };

export function OptionSheet<T extends OptionValue>(props: Props<T>): ReactNode {
  const { label, value, options, onChange, searchLabel, onClose } = props;
  const t = useStrings(commonStrings);
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => matching(options, query, (option) => `${option.label} ${option.detail ?? ''}`),
    [options, query],
  );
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
        data={matches}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        windowSize={5}
        ItemSeparatorComponent={Perforation}
        ListEmptyComponent={
          <Text color="inkSoft" center style={{ padding: SPACE.xl }}>
            {t('noMatches')}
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
