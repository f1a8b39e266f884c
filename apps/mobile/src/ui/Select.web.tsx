import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../strings/common';
import { useStrings } from '../strings/language';
import { IconButton } from './Button';
import { Field, useFieldBox } from './Field';
import { Icon } from './Icon';
import { Inline } from './layout';
import { OptionSheet, type OptionValue, type SelectProps } from './OptionSheet';
import { SPACE, TYPE, useColors } from './theme';

const keyOf = (value: OptionValue | undefined): string => String(value ?? '');

/** The browser's own select box, with a search beside it when the list is long. */
export function Select<T extends OptionValue>(props: SelectProps<T>): ReactNode {
  const { label, value, options, onChange, searchLabel, compact, disabled } = props;
  const t = useStrings(commonStrings);
  const colors = useColors();
  const box = useFieldBox(props.error);
  const [searching, setSearching] = useState(false);
  const isChosen = options.some((option) => option.value === value);
  const items = useMemo(
    () =>
      options.map((option) => (
        <option key={keyOf(option.value)} value={keyOf(option.value)}>
          {option.label}
        </option>
      )),
    [options],
  );
  return (
    <Field {...props}>
      <Inline align="stretch">
        <View style={styles.box}>
          <select
            aria-label={label}
            disabled={disabled}
            value={isChosen ? keyOf(value) : ''}
            onChange={(event) => {
              const option = options.find((each) => keyOf(each.value) === event.target.value);
              if (option) onChange(option.value);
            }}
            style={{
              ...box,
              appearance: 'none',
              width: '100%',
              borderStyle: 'solid',
              padding: `0 28px 0 ${compact ? SPACE.s : SPACE.m}px`,
              fontFamily: 'inherit',
              fontSize: TYPE[compact ? 'small' : 'body'].fontSize,
              textOverflow: 'ellipsis',
              color: isChosen ? colors.ink : colors.inkSoft,
              opacity: disabled ? 0.45 : 1,
            }}
          >
            {!isChosen && (
              <option value="" disabled>
                {props.placeholder ?? t.choose}
              </option>
            )}
            {items}
          </select>
          <View style={styles.chevron}>
            <Icon icon={ChevronDown} size={18} />
          </View>
        </View>
        {searchLabel && (
          <IconButton
            label={searchLabel}
            icon={Search}
            outlined
            disabled={disabled}
            onPress={() => setSearching(true)}
            style={{ width: box.minHeight }}
          />
        )}
      </Inline>
      {searching && <OptionSheet {...props} onClose={() => setSearching(false)} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  chevron: { position: 'absolute', right: SPACE.s, pointerEvents: 'none' },
});
