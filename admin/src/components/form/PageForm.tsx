import { Stack } from '@mui/material';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { SaveBar, type SaveBarProps } from './SaveBar';
import { SchemaForm, type SchemaFormProps } from './SchemaForm';

/** A page's main form: a column of cards, a save bar and a warning about unsaved work. */
export function PageForm<Schema extends z.ZodType<FieldValues, FieldValues>>({
  saveLabel,
  secondaryActions,
  children,
  ...formProps
}: SchemaFormProps<Schema> & SaveBarProps): ReactElement {
  return (
    <SchemaForm {...formProps}>
      <Stack spacing={2.25}>
        {children}
        <SaveBar saveLabel={saveLabel} secondaryActions={secondaryActions} />
      </Stack>
    </SchemaForm>
  );
}
