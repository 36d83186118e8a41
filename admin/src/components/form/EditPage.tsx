import type { AdminRecord } from '@stillpond/contract/routes/admin/resource';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { RecordContextProvider } from 'react-admin';
import { useParams } from 'react-router';

import { dataProvider } from '../../api/dataProvider';
import { Page } from '../Page';
import { QueryResult } from '../QueryResult';
import { useResourceName } from '../useResourceName';
import { DeleteButton } from './DeleteButton';
import { EditForm, type EditFormProps } from './EditForm';
import { useBackLink } from './useBackLink';
import { useFinishEditing } from './useFinishEditing';

interface EditPageProps<Item extends AdminRecord> extends Pick<
  EditFormProps<Item>,
  'schema' | 'conflictFields' | 'children'
> {
  getTitle: (record: Item) => string;
  /** The title of the resource's list page, for the back link. */
  listLabel: string;
  /** Header buttons. Like `children`, they can call `useRecordContext`. */
  actions?: ReactNode;
  /** Says what deleting does. Without it, the page has no Delete button. */
  deleteMessage?: string;
  deleteLabel?: string;
  /** The page to open after saving. Defaults to that of the back link. */
  getSavedPath?: (id: string) => string;
}

/** Loads and edits the record that the route's `id` parameter names. */
export function EditPage<Item extends AdminRecord>({
  getTitle,
  listLabel,
  actions,
  deleteMessage,
  deleteLabel,
  getSavedPath,
  ...formProps
}: EditPageProps<Item>): ReactElement {
  const resource = useResourceName();
  const { id = '' } = useParams();
  const finishEditing = useFinishEditing();
  const backLink = useBackLink(listLabel);

  async function fetchRecord(): Promise<Item> {
    return (await dataProvider.getOne<Item>(resource, { id })).data;
  }

  async function updateRecord(data: Partial<Item>): Promise<Item> {
    return (await dataProvider.update<Item>(resource, { id, data, previousData: undefined })).data;
  }

  // `gcTime: 0` keeps the form from starting with a cached, stale version.
  const query = useQuery({ queryKey: [resource, 'edit', id], queryFn: fetchRecord, gcTime: 0 });

  function handleSaved(message: string): void {
    // The title may have changed, and `getSavedPath` may name this same page.
    void query.refetch();
    finishEditing(message, getSavedPath?.(id) ?? backLink.to);
  }

  return (
    <RecordContextProvider value={query.data}>
      <Page
        title={query.data ? getTitle(query.data) : listLabel}
        backLink={backLink}
        actions={query.data && actions}
      >
        <QueryResult query={query}>
          {(record) => (
            <EditForm
              {...formProps}
              key={id}
              record={record}
              fetchRecord={fetchRecord}
              updateRecord={updateRecord}
              onSaved={handleSaved}
              secondaryActions={
                deleteMessage && (
                  <DeleteButton
                    id={id}
                    name={getTitle(record)}
                    label={deleteLabel}
                    message={deleteMessage}
                    // The record's own page is deleted with it.
                    returnPath={backLink.to.includes(id) ? undefined : backLink.to}
                  />
                )
              }
            />
          )}
        </QueryResult>
      </Page>
    </RecordContextProvider>
  );
}
