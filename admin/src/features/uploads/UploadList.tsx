import CloseRounded from '@mui/icons-material/CloseRounded';
import { Box, FormHelperText, IconButton, Stack } from '@mui/material';
import type { Upload, UploadKind } from '@stillpond/contract/routes/admin/uploads';
import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, useFieldArray, useFormContext, useFormState } from 'react-hook-form';

import { SectionCard } from '../../components/SectionCard';
import { UploadArea } from './UploadArea';

export interface UploadListProps {
  kind: UploadKind;
  /** Names one file in lower case, such as "recording". */
  itemName: string;
  createItem: (upload: Upload) => FieldValues;
  /** Renders the inputs of the item at `path`. */
  renderItem: (upload: Upload, path: string) => ReactNode;
}

interface Batch {
  items: { upload: Upload; values: object }[];
}

/** Appends each uploaded file to the form's `items`. */
export function UploadList({
  kind,
  itemName,
  createItem,
  renderItem,
}: UploadListProps): ReactElement {
  const { getValues } = useFormContext<Batch>();
  const { fields, append, remove } = useFieldArray<Batch>({ name: 'items' });
  const listError = useFormState<Batch>().errors.items;
  const errorMessage = listError?.message ?? listError?.root?.message;

  function addItem(upload: Upload): void {
    const isDuplicate = getValues('items').some((item) => item.upload.key === upload.key);
    if (!isDuplicate) {
      append({ upload, values: createItem(upload) }, { shouldFocus: false });
    }
  }

  return (
    <SectionCard>
      <UploadArea kind={kind} subject={`${itemName}s`} allowsSeveral onUploaded={addItem} />
      {errorMessage && <FormHelperText error>{errorMessage}</FormHelperText>}
      {fields.map(({ id, upload }, index) => (
        <Stack
          key={id}
          role="group"
          aria-label={upload.title}
          direction="row"
          spacing={1}
          sx={{
            alignItems: 'start',
            pt: 2,
            borderTop: index === 0 ? 0 : 1,
            borderColor: 'divider',
          }}
        >
          <Box sx={{ flex: 1, minWidth: 0 }}>{renderItem(upload, `items.${index}.values`)}</Box>
          <IconButton
            title={`Remove ${upload.title}`}
            onClick={() => remove(index)}
            sx={{ mt: 3.25 }}
          >
            <CloseRounded fontSize="small" />
          </IconButton>
        </Stack>
      ))}
    </SectionCard>
  );
}
