import { Autocomplete, TextField } from '@mui/material';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import type { Choice } from '../choices';

interface SuggestionInputProps {
  source: string;
  label: string;
  helperText: string;
  choices: Choice[];
}

/** Free text with suggestions. Text that matches a choice's name, in any case, gives its id. */
export function SuggestionInput({
  source,
  label,
  helperText,
  choices,
}: SuggestionInputProps): ReactElement {
  const { field, fieldState } = useController<Record<string, string | null | undefined>>({
    name: source,
  });
  const { ref, value, onChange } = field;
  const [text, setText] = useState(choices.find(({ id }) => id === value)?.name ?? value ?? '');

  function changeText(nextText: string): void {
    setText(nextText);
    const typedName = nextText.trim();
    const choice = choices.find(({ name }) => name.toLowerCase() === typedName.toLowerCase());
    onChange(choice?.id ?? (typedName || null));
  }

  return (
    <Autocomplete
      freeSolo
      disableClearable
      forcePopupIcon={choices.length > 0}
      options={choices.map(({ name }) => name)}
      filterOptions={(names) => names}
      inputValue={text}
      onInputChange={(_event, nextText) => changeText(nextText)}
      renderInput={(params) => (
        <TextField
          {...params}
          label={label}
          inputRef={ref}
          error={fieldState.invalid}
          helperText={fieldState.error?.message ?? helperText}
        />
      )}
    />
  );
}
