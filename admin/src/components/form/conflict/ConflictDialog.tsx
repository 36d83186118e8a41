import { Typography } from '@mui/material';
import { type ReactElement, useState } from 'react';

import { UserFacingError } from '../../../api/ApiError';
import { ConfirmDialog } from '../../ConfirmDialog';
import { ChangedContent } from './ChangedContent';
import { ConflictChoice } from './ConflictChoice';
import { type ConflictFields, getConflictField } from './conflictFields';
import { mergeEdits, type Resolution, type Versions } from './mergeEdits';

/** Matches the names of multi-paragraph fields, whose two versions can be concatenated. */
const LONG_TEXT_FIELD = /(Markdown|description|script|text|note)$/;

interface ConflictDialogProps<Item> {
  versions: Versions<Item>;
  fields: ConflictFields<Item>;
  onResolve: (resolved: Item) => Promise<void>;
  onClose: () => void;
}

/** No choice is preselected, so that nobody's text is dropped by default. */
export function ConflictDialog<Item extends object>({
  versions,
  fields,
  onResolve,
  onClose,
}: ConflictDialogProps<Item>): ReactElement {
  const [resolutions, setResolutions] = useState<Record<string, Resolution>>({});
  const { merged, conflictPaths } = mergeEdits(versions, Object.keys(fields), resolutions);

  async function saveResolutions(): Promise<void> {
    if (conflictPaths.some((path) => !resolutions[path])) {
      throw new UserFacingError('Please choose what to keep for each part.');
    }
    await onResolve(merged);
  }

  return (
    <ConfirmDialog
      title="Someone else changed this too"
      confirmLabel="Save these choices"
      cancelLabel="Keep editing"
      maxWidth="md"
      onConfirm={saveResolutions}
      onClose={onClose}
    >
      <Typography>
        They saved while you were editing. Nothing has been lost: please choose what to keep.
      </Typography>
      {conflictPaths.map((path) => {
        const { label, render } = getConflictField(fields, path);
        return (
          <ConflictChoice
            key={path}
            label={label}
            localContent={
              <ChangedContent base={render(versions.base)} edited={render(versions.local)} />
            }
            remoteContent={
              <ChangedContent base={render(versions.base)} edited={render(versions.remote)} />
            }
            canKeepBoth={LONG_TEXT_FIELD.test(path)}
            value={resolutions[path] ?? null}
            onChange={(resolution) => setResolutions({ ...resolutions, [path]: resolution })}
          />
        );
      })}
    </ConfirmDialog>
  );
}
