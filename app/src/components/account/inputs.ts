import type { TextInputProps } from 'react-native';

/** For an identifier, which the keyboard must leave as typed. */
export const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } satisfies TextInputProps;

export const EMAIL_INPUT = {
  ...AS_TYPED,
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
} as const;

export const CODE_INPUT = {
  label: '6-digit code',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
} as const;
