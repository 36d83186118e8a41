import type { AdminRecord } from '@stillpond/contract/routes/admin/resource';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { dataProvider } from '../../api/dataProvider';
import { Page } from '../Page';
import { useResourceName } from '../useResourceName';
import { PageForm } from './PageForm';
import { useFinishEditing } from './useFinishEditing';

interface CreatePageProps {
  title: string;
  subtitle?: ReactNode;
  /** The title of the resource's list page, for the back link. */
  listLabel: string;
  /** The body schema of the resource's create route. */
  schema: z.ZodType<FieldValues, FieldValues>;
  defaultValues?: FieldValues;
  saveLabel?: string;
  /** The page to open after saving. Defaults to the list. */
  getSavedPath?: (id: string) => string;
  children: ReactNode;
}

export function CreatePage({
  title,
  subtitle,
  listLabel,
  getSavedPath,
  ...formProps
}: CreatePageProps): ReactElement {
  const resource = useResourceName();
  const finishEditing = useFinishEditing();
  const listPath = `/${resource}`;

  async function createRecord(values: FieldValues): Promise<void> {
    const { data } = await dataProvider.create<AdminRecord>(resource, { data: values });
    finishEditing('Saved.', getSavedPath?.(data.id) ?? listPath);
  }

  return (
    <Page title={title} subtitle={subtitle} backLink={{ to: listPath, label: listLabel }}>
      <PageForm {...formProps} onSubmit={createRecord} />
    </Page>
  );
}
