import DescriptionRounded from '@mui/icons-material/DescriptionRounded';
import { Button, FormControl, FormHelperText, FormLabel, Link, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { getMediaUrl } from '../../api/getMediaUrl';
import { UploadArea } from './UploadArea';

/** Edits the media key of an optional PDF. */
export function HandoutInput({ source, label }: { source: string; label: string }): ReactElement {
  const { field, fieldState } = useController<Record<string, string | null>>({ name: source });
  return (
    <FormControl component="fieldset" error={fieldState.invalid} focused={false}>
      <FormLabel component="legend">{label}</FormLabel>
      {field.value ? (
        <Stack direction="row" spacing={1} sx={{ alignItems: 'center' }}>
          <DescriptionRounded color="primary" />
          <Link href={getMediaUrl(field.value)} target="_blank">
            Open the attached PDF
          </Link>
          <Button
            size="small"
            color="error"
            onClick={() => field.onChange(null)}
            sx={{ ml: 'auto' }}
          >
            Remove it
          </Button>
        </Stack>
      ) : (
        <UploadArea kind="handout" subject="a PDF" onUploaded={({ key }) => field.onChange(key)} />
      )}
      <FormHelperText>{fieldState.error?.message}</FormHelperText>
    </FormControl>
  );
}
