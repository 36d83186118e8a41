import type { AdminRecord } from '@stillpond/contract/routes/admin/resource';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { dataProvider } from '../../api/dataProvider';
import { Page } from '../Page';
import { useResourceName } from '../useResourceName';
import { PageForm } from './PageForm';
import { useBackLink } from './useBackLink';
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
  /** The page to open after saving. Defaults to that of the back link. */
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
  const backLink = useBackLink(listLabel);

  async function createRecord(values: FieldValues): Promise<void> {
    const { data } = await dataProvider.create<AdminRecord>(resource, { data: values });
    finishEditing('Saved.', getSavedPath?.(data.id) ?? backLink.to);
  }

  return (
    <Page title={title} subtitle={subtitle} backLink={backLink}>
      <PageForm {...formProps} onSubmit={createRecord} />
    </Page>
  );
}
