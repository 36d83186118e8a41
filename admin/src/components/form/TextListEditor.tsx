import { TextField } from '@mui/material';
import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ListEditor, type ListEditorProps } from './ListEditor';
import { useErrorProps } from './useErrorProps';

interface TextListEditorProps extends Omit<ListEditorProps<string>, 'newItem' | 'children'> {
  /** The list's path in the form, under which its validation errors are found. */
  path: string;
}

export function TextListEditor({ path, ...listProps }: TextListEditorProps): ReactElement {
  const getErrorProps = useErrorProps();
  return (
    <ListEditor {...listProps} newItem="">
      {(text, onTextChange, index) => (
        <TextField
          value={text}
          onChange={(event) => onTextChange(event.target.value)}
          slotProps={{
            htmlInput: { 'aria-label': `${upperFirst(listProps.itemName)} ${index + 1}` },
          }}
          {...getErrorProps(`${path}.${index}`)}
        />
      )}
    </ListEditor>
  );
}
