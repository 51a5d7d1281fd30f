import { type Ref, useImperativeHandle, useRef } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export interface ComposerInputHandle {
  select: (start: number, end: number) => void;
}

export interface ComposerInputProps extends TextInputProps {
  ref: Ref<ComposerInputHandle>;
  onSend: () => void;
}

/** On a phone the input grows by itself, and Return starts a new line. */
export function ComposerInput({ ref, onSend, ...props }: ComposerInputProps) {
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({
    select(start, end) {
      input.current?.focus();
      input.current?.setSelection(start, end);
    },
  }));
  return <TextInput ref={input} multiline {...props} />;
}
