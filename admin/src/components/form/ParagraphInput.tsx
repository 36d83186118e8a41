import { identity } from 'es-toolkit';
import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-admin';

/** Multi-line text. When emptied it gives an empty string, where `TextInput` gives null. */
export function ParagraphInput(props: TextInputProps): ReactElement {
  return <TextInput multiline minRows={3} parse={identity} {...props} />;
}
