import type { ReactElement } from 'react';
import { SelectInput } from 'react-admin';
import { useSearchParams } from 'react-router';

import type { Choice } from '../../../components/choices';
import { SelectFilter } from '../../../components/list/SelectFilter';
import { getGroupLabel } from './describeGroup';
import { getGroupPath, useGroups } from './useGroups';

interface GroupInputProps {
  label: string;
  /** The choice of no group. Without it, a group is required. */
  emptyText?: string;
  helperText?: string;
  /** Called once the form holds the new value. */
  onChange?: () => void;
}

/** The latest group comes first. */
function useGroupChoices(): Choice[] {
  const { data: groups = [] } = useGroups();
  return groups.map((group) => ({ id: group.id, name: getGroupLabel(group) })).reverse();
}

/** Edits `groupId`. */
export function GroupInput({ emptyText, helperText, ...props }: GroupInputProps): ReactElement {
  const { isPending, isError } = useGroups();
  const choices = useGroupChoices();
  if (isPending) return <div />;
  return (
    <SelectInput
      {...props}
      source="groupId"
      choices={choices}
      translateChoice={false}
      isRequired={!emptyText}
      emptyText={emptyText}
      helperText={isError ? 'The groups did not load. Please check your connection.' : helperText}
      slotProps={{ select: { displayEmpty: true } }}
    />
  );
}

export function GroupFilter(): ReactElement {
  const choices = useGroupChoices();
  return <SelectFilter source="groupId" label="Group" emptyLabel="Any group" choices={choices} />;
}

/** For a create page that was opened with `?groupId=`: that group, and the way back to it. */
export function usePresetGroup(): { groupId: string | null; getSavedPath?: () => string } {
  const [searchParams] = useSearchParams();
  const groupId = searchParams.get('groupId');
  return groupId ? { groupId, getSavedPath: () => getGroupPath(groupId) } : { groupId: null };
}
