import { fitEdit } from '@salon/domain/charts/chart-fields';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Field, type FieldProps, useFieldBox } from './Field';
import { MONO, SPACE, TYPE, useColors } from './theme';

interface Props extends FieldProps, Omit<TextInputProps, 'style'> {
  /** For codes and numbers. */
  mono?: boolean;
  /** For the few digits that a screen is about. */
  large?: boolean;
  /** As people count them. An edit loses what it adds beyond this, and nothing that was there. */
  maxCharacters?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  aside,
  style,
  mono,
  large,
  maxCharacters,
  onChangeText,
  ...input
}: Props): ReactNode {
  const colors = useColors();
  const box = useFieldBox(error);
  return (
    <Field {...{ label, hint, error, aside, style }}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.inkSoft}
        selectionColor={colors.accent}
        {...input}
        onChangeText={(text) =>
          onChangeText?.(maxCharacters ? fitEdit(input.value ?? '', text, maxCharacters) : text)
        }
        style={[
          box,
          styles.input,
          { color: colors.ink },
          mono && styles.mono,
          large && styles.large,
          input.multiline && styles.tall,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: TYPE.body.fontSize, paddingHorizontal: SPACE.m, paddingVertical: SPACE.m },
  mono: { fontFamily: MONO },
  large: { fontSize: TYPE.title.fontSize, letterSpacing: SPACE.s, textAlign: 'center' },
  tall: { minHeight: 96, textAlignVertical: 'top' },
});
