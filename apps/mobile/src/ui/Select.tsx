import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { commonStrings } from '../strings/common';
import { useStrings } from '../strings/language';
import { Field, useFieldBox } from './Field';
import { Icon } from './Icon';
import { OptionSheet, type OptionValue, type SelectProps } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { SPACE } from './theme';

/** A select box. On a phone it opens a sheet of options, never a drum. */
export function Select<T extends OptionValue>(props: SelectProps<T>): ReactNode {
  const t = useStrings(commonStrings);
  const box = useFieldBox(props.error);
  const [open, setOpen] = useState(false);
  const chosen = props.options.find((option) => option.value === props.value);
  const shown = chosen?.label ?? props.placeholder ?? t.choose;
  return (
    <Field {...props}>
      <Touchable
        role="combobox"
        aria-label={props.label}
        aria-valuetext={shown}
        aria-expanded={open}
        disabled={props.disabled}
        onPress={() => setOpen(true)}
        style={[box, styles.box]}
      >
        <Text
          variant={props.compact ? 'small' : 'body'}
          color={chosen ? 'ink' : 'inkSoft'}
          style={styles.value}
        >
          {shown}
        </Text>
        <Icon icon={ChevronDown} size={18} />
      </Touchable>
      {open && <OptionSheet {...props} onClose={() => setOpen(false)} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingLeft: SPACE.m, padding: SPACE.s },
  value: { flexGrow: 1, flexShrink: 1 },
});
