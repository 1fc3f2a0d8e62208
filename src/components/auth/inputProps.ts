import type { TextFieldProps } from '../ui';

export const EMAIL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  keyboardType: 'email-address',
} as const satisfies TextFieldProps;

export const CURRENT_PASSWORD_INPUT_PROPS = {
  isPassword: true,
  autoComplete: 'current-password',
} as const satisfies TextFieldProps;

/** For a field whose return key moves the focus on, without closing the keyboard. */
export const NEXT_INPUT_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
} as const satisfies TextFieldProps;
