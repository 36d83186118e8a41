import { type ReactElement, type ReactNode, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';

import { dataProvider } from '../../api/dataProvider';
import { PageForm } from '../../components/form/PageForm';
import { useFinishEditing } from '../../components/form/useFinishEditing';
import { Page } from '../../components/Page';
import { useResourceName } from '../../components/useResourceName';
import { formatCount } from '../../utils/format';
import { UploadList, type UploadListProps } from './UploadList';

interface BatchUploadPageProps extends UploadListProps {
  subtitle: string;
  listLabel: string;
  /** The fields that each file has of its own. */
  itemSchema: z.ZodType<FieldValues>;
  /** The fields that all files share, whose inputs are `children`. */
  sharedSchema: z.ZodObject;
  sharedDefaults: FieldValues;
  children: ReactNode;
}

/** Uploads several files, and creates one record of the enclosing resource from each. */
export function BatchUploadPage({
  subtitle,
  listLabel,
  itemSchema,
  sharedSchema,
  sharedDefaults,
  children,
  ...listProps
}: BatchUploadPageProps): ReactElement {
  const { itemName } = listProps;
  const resource = useResourceName();
  const finishEditing = useFinishEditing();
  // A retry after a partial failure skips the files that already have a record.
  const savedKeysRef = useRef(new Set<string>());

  const schema = z.object({
    ...sharedSchema.shape,
    items: z
      .array(z.object({ values: itemSchema, upload: z.object({ key: z.string() }) }))
      .min(1, `Please add a ${itemName}.`),
  });

  async function createRecords({ items, ...sharedValues }: z.output<typeof schema>): Promise<void> {
    for (const { upload, values } of items) {
      if (savedKeysRef.current.has(upload.key)) {
        continue;
      }
      await dataProvider.create(resource, { data: { ...sharedValues, ...values } });
      savedKeysRef.current.add(upload.key);
    }
    finishEditing(`Saved ${formatCount(items.length, itemName)}.`, `/${resource}`);
  }

  return (
    <Page
      title={`Upload ${itemName}s`}
      subtitle={subtitle}
      backLink={{ to: `/${resource}`, label: listLabel }}
    >
      <PageForm
        schema={schema}
        defaultValues={{ ...sharedDefaults, items: [] }}
        onSubmit={createRecords}
      >
        <UploadList {...listProps} />
        {children}
      </PageForm>
    </Page>
  );
}
