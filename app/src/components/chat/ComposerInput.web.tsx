import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { TextInput, type TextInputKeyPressEvent } from 'react-native';
import type { ComposerInputProps } from './ComposerInput';

/** In a browser the input is a textarea that must be told to grow. Enter sends, and Shift+Enter starts a new line. */
export function ComposerInput({ ref, onSend, ...props }: ComposerInputProps) {
  const input = useRef<TextInput & HTMLTextAreaElement>(null);
  useImperativeHandle(ref, () => ({
    select(start, end) {
      input.current?.focus();
      input.current?.setSelectionRange(start, end);
    },
  }));

  useLayoutEffect(() => {
    if (!input.current) return;
    input.current.style.height = 'auto';
    // Measuring lays out the whole page, and an empty input is one line high anyway.
    if (props.value) input.current.style.height = `${input.current.scrollHeight}px`;
  }, [props.value]);

  const onKeyPress = (event: TextInputKeyPressEvent) => {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onSend();
  };

  return <TextInput ref={input} multiline numberOfLines={1} onKeyPress={onKeyPress} {...props} />;
}
