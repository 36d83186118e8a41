import type { ReactElement } from 'react';

import { ParagraphInput } from '../../../components/form/ParagraphInput';

const EXAMPLE_SCRIPT =
  '[bell]\nLet yourself arrive.\n[pause 20]\nNotice where the body meets the chair.';

export function ScriptInput(): ReactElement {
  return (
    <ParagraphInput
      source="script"
      label="Script"
      placeholder={EXAMPLE_SCRIPT}
      minRows={8}
      maxRows={16}
      helperText="Put a sentence or two on each line. On a line of its own, [pause 20] is 20 seconds of silence and [bell] rings the bell."
    />
  );
}
