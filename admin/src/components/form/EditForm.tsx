import { type ReactElement, type ReactNode, useState } from 'react';
import { RecordContextProvider } from 'react-admin';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { hasErrorCode } from '../../api/ApiError';
import { ConflictDialog } from './conflict/ConflictDialog';
import type { ConflictFields } from './conflict/conflictFields';
import { mergeEdits, pickChanges, type Versions } from './conflict/mergeEdits';
import { PageForm } from './PageForm';

interface Versioned {
  version: number;
}

export interface EditFormProps<Item extends Versioned> {
  /** Read once, so that a refetch cannot replace typed text. */
  record: Item;
  /** The schema of the editable fields. */
  schema: z.ZodType<FieldValues, FieldValues>;
  conflictFields?: ConflictFields<Item>;
  fetchRecord: () => Promise<Item>;
  /** Sends the changed fields along with the `version` that they are based on. */
  updateRecord: (patch: Partial<Item>) => Promise<Item>;
  onSaved: (message: string) => void;
  secondaryActions?: ReactNode;
  children: ReactNode;
}

/**
 * Edits a record under optimistic locking. Concurrent changes to different fields are merged, and
 * changes to the same field are shown side by side for the person to resolve.
 */
export function EditForm<Item extends Versioned>({
  record,
  conflictFields = {},
  fetchRecord,
  updateRecord,
  onSaved,
  children,
  ...formProps
}: EditFormProps<Item>): ReactElement {
  const [original, setOriginal] = useState(record);
  const [conflict, setConflict] = useState<Versions<Item>>();

  async function saveEdits(base: Item, local: Item): Promise<void> {
    try {
      setOriginal(await updateRecord({ ...pickChanges(base, local), version: base.version }));
      setConflict(undefined);
      onSaved(base === original ? 'Saved.' : 'Saved, together with someone else’s changes.');
    } catch (error) {
      if (!hasErrorCode(error, 'edit_conflict')) {
        throw error;
      }
      const remote = await fetchRecord();
      const result = mergeEdits({ base, local, remote }, Object.keys(conflictFields));
      if (result.conflictPaths.length === 0) {
        await saveEdits(remote, result.merged);
      } else {
        setConflict({ base, local, remote });
      }
    }
  }

  return (
    <>
      <PageForm
        {...formProps}
        defaultValues={original}
        onSubmit={(values) => saveEdits(original, { ...original, ...values })}
      >
        <RecordContextProvider value={original}>{children}</RecordContextProvider>
      </PageForm>
      {conflict && (
        <ConflictDialog
          key={conflict.remote.version}
          versions={conflict}
          fields={conflictFields}
          onResolve={(resolved) => saveEdits(conflict.remote, resolved)}
          onClose={() => setConflict(undefined)}
        />
      )}
    </>
  );
}
