import SearchRounded from '@mui/icons-material/SearchRounded';
import { OutlinedInput } from '@mui/material';
import { LIMITS } from '@stillpond/contract/limits';
import type { ReactElement } from 'react';
import { useInput } from 'react-admin';

export function SearchFilter({ label }: { label: string }): ReactElement {
  const { ref, ...field } = useInput({ source: 'q' }).field;
  return (
    <OutlinedInput
      {...field}
      inputRef={ref}
      type="search"
      size="small"
      placeholder={label}
      inputProps={{ 'aria-label': label, maxLength: LIMITS.labelLength }}
      startAdornment={<SearchRounded sx={{ mr: 1, color: 'text.secondary' }} />}
      sx={{ flex: '1 1 200px' }}
    />
  );
}
