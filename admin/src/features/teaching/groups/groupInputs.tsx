import { TextField } from '@mui/material';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useSearchParams } from 'react-router';

import type { Choice } from '../../../components/choices';
import { SelectFilter } from '../../../components/list/SelectFilter';
import { getGroupLabel } from './describeGroup';
import { useGroups } from './useGroups';

interface GroupInputProps {
  label: string;
  /** The label of the null choice. */
  emptyText: string;
  helperText?: string;
  onChange?: (groupId: string) => void;
}

/** The latest group comes first. */
function useGroupChoices(): Choice[] {
  const { data: groups = [] } = useGroups();
  return groups.map((group) => ({ id: group.id, name: getGroupLabel(group) })).reverse();
}

/** Edits `groupId`. */
export function GroupInput({
  label,
  emptyText,
  helperText = ' ',
  onChange,
}: GroupInputProps): ReactElement {
  const { isError } = useGroups();
  const choices = useGroupChoices();
  const { field, fieldState } = useController<{ groupId: string | null }>({ name: 'groupId' });
  const { ref, value } = field;
  const loadError = isError ? 'The groups did not load. Please check your connection.' : null;
  return (
    <TextField
      select
      label={label}
      inputRef={ref}
      value={value ?? ''}
      onChange={({ target }) => {
        field.onChange(target.value || null);
        onChange?.(target.value);
      }}
      error={fieldState.invalid || isError}
      helperText={loadError ?? fieldState.error?.message ?? helperText}
      slotProps={{ select: { native: true } }}
    >
      <option value="">{emptyText}</option>
      {choices.map(({ id, name }) => (
        <option key={id} value={id}>
          {name}
        </option>
      ))}
    </TextField>
  );
}

export function GroupFilter(): ReactElement {
  const choices = useGroupChoices();
  return <SelectFilter source="groupId" label="Group" emptyLabel="Any group" choices={choices} />;
}

/** The group that a create page was opened for, with `?groupId=`. */
export function usePresetGroupId(): string | null {
  const [searchParams] = useSearchParams();
  return searchParams.get('groupId');
}
