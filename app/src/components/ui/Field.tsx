import { useContext, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { radius, size, space, themedStyles, typography, useTheme } from '@/theme';
import { InSheet } from './Sheet';
import { SheetInput } from './SheetInput';
import { Stack } from './Stack';
import { Text } from './Text';

export interface FieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A labeled text input, with its hint or its error under it. */
export function Field({ label, hint, error, onFocus, onBlur, style, ...props }: FieldProps) {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const Input = useContext(InSheet) ? SheetInput : TextInput;
  const note = error ?? hint;
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      <Input
        aria-label={label}
        placeholderTextColor={colors.faintText}
        keyboardAppearance={dark ? 'dark' : 'light'}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          focused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
      />
      {note !== undefined && (
        <Text variant="caption" tone={error ? 'error' : 'secondary'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    ...typography.input,
    minHeight: size.control,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: size.line,
    borderColor: colors.outline,
    color: colors.text,
  },
  multiline: { minHeight: 2 * size.control, paddingVertical: space.md, textAlignVertical: 'top' },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.errorText },
}));
