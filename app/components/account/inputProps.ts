import type { TextFieldProps } from '../common/fields/TextField';

// What keyboards, password managers and code autofill need to know about each kind of field.

export const DISPLAY_NAME_INPUT = {
  autoComplete: 'off',
  autoCapitalize: 'words',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;

export const EMAIL_INPUT = {
  autoComplete: 'username',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;

export const CURRENT_PASSWORD_INPUT = {
  password: true,
  autoComplete: 'current-password',
} satisfies Partial<TextFieldProps>;

export const NEW_PASSWORD_INPUT = {
  password: true,
  autoComplete: 'new-password',
} satisfies Partial<TextFieldProps>;

export const MAILED_CODE_INPUT = {
  autoComplete: 'one-time-code',
  inputMode: 'numeric',
} satisfies Partial<TextFieldProps>;

/** For a field whose Enter key focuses the next one, with the keyboard staying open. */
export const NEXT_KEY_INPUT = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} satisfies Partial<TextFieldProps>;
