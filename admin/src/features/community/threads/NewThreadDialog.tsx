import { staffThreadRoutes } from '@stillpond/contract/routes/admin/threads';
import { type ReactElement, useState } from 'react';
import { TextInput } from 'react-admin';
import { v4 as createUuid } from 'uuid';

import { useRouteMutation } from '../../../api/routeHooks';
import { FormDialog } from '../../../components/form/FormDialog';
import { ParagraphInput } from '../../../components/form/ParagraphInput';
import { useFinishEditing } from '../../../components/form/useFinishEditing';
import { GroupInput } from '../../teaching/groups/groupInputs';

export function NewThreadDialog({ onClose }: { onClose: () => void }): ReactElement {
  const finishEditing = useFinishEditing();
  const { mutateAsync: createThread } = useRouteMutation(staffThreadRoutes.create);
  const [id] = useState(() => createUuid());
  return (
    <FormDialog
      title="New thread"
      submitLabel="Post"
      schema={staffThreadRoutes.create.body}
      defaultValues={{ groupId: null }}
      onSubmit={async (fields) => {
        await createThread({ body: { ...fields, id } });
        finishEditing('Posted.', `/threads/${id}`);
      }}
      onClose={onClose}
    >
      <TextInput source="title" label="Title" />
      <ParagraphInput source="body" label="Text" minRows={5} />
      <GroupInput label="Who it is for" emptyText="Everyone" />
    </FormDialog>
  );
}
