import { Typography } from '@mui/material';
import { cloneDeep } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '../../ConfirmDialog';
import { ConflictChoice, type Resolution } from './ConflictChoice';
import { type ConflictFields, getConflictField } from './conflictFields';
import { getValueAt, type MergeResult } from './mergeEdits';

/** Matches the names of multi-paragraph fields, whose two versions can be concatenated. */
const LONG_TEXT_FIELD = /(Markdown|description|script|text|note)$/;

interface ConflictDialogProps<Item> extends MergeResult<Item> {
  remote: Item;
  fields: ConflictFields<Item>;
  onResolve: (resolved: Item) => Promise<void>;
  onClose: () => void;
}

export function ConflictDialog<Item extends object>({
  merged,
  remote,
  conflictPaths,
  fields,
  onResolve,
  onClose,
}: ConflictDialogProps<Item>): ReactElement {
  const [resolutions, setResolutions] = useState<Record<string, Resolution>>({});

  function getResolution(path: string): Resolution {
    return resolutions[path] ?? (LONG_TEXT_FIELD.test(path) ? 'both' : 'local');
  }

  function applyResolutions(): Item {
    const resolved = cloneDeep(merged);
    for (const path of conflictPaths) {
      const values = { local: getValueAt(merged, path), remote: getValueAt(remote, path) };
      const both = [values.local, values.remote].filter(Boolean).join('\n\n');
      set(resolved, path, { ...values, both }[getResolution(path)]);
    }
    return resolved;
  }

  return (
    <ConfirmDialog
      title="Someone else changed this too"
      confirmLabel="Save these choices"
      cancelLabel="Keep editing"
      maxWidth="md"
      onConfirm={() => onResolve(applyResolutions())}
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
            localContent={render(merged)}
            remoteContent={render(remote)}
            canKeepBoth={LONG_TEXT_FIELD.test(path)}
            value={getResolution(path)}
            onChange={(resolution) => setResolutions({ ...resolutions, [path]: resolution })}
          />
        );
      })}
    </ConfirmDialog>
  );
}
