import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-admin';
import { useFormContext } from 'react-hook-form';

const URL_WITHOUT_SCHEME = /^[\w-]+(\.[\w-]+)+([/?#]|$)/;

/** A web address. On blur or Enter, "example.org" becomes "https://example.org". */
export function UrlInput(props: TextInputProps): ReactElement {
  const { getValues, setValue } = useFormContext<Record<string, string | null | undefined>>();

  function addMissingScheme(): void {
    const text = getValues(props.source)?.trim() ?? '';
    if (!URL_WITHOUT_SCHEME.test(text)) {
      return;
    }
    setValue(props.source, `https://${text}`, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <TextInput
      type="url"
      placeholder="https://"
      onBlur={addMissingScheme}
      onKeyDown={({ key }) => {
        if (key === 'Enter') {
          addMissingScheme();
        }
      }}
      {...props}
    />
  );
}
