import { type AdminCode, codeRoutes } from '@stillpond/contract/routes/admin/codes';
import type { ReactElement } from 'react';
import { useRecordContext } from 'react-admin';
import { useNavigate } from 'react-router';

import { CreatePage } from '../../../components/form/CreatePage';
import { DeleteButton } from '../../../components/form/DeleteButton';
import { EditPage } from '../../../components/form/EditPage';
import { useCourseNames } from '../../library/courses/useCourses';
import { InvitationButton } from '../invitation/InvitationButton';
import { CodeFields } from './CodeFields';
import { describeLockout } from './describeCode';
import { ReplaceCodeButton } from './ReplaceCodeButton';
import { RevokeCodeButton } from './RevokeCodeButton';

const PAGE_PROPS = { listLabel: 'Codes', schema: codeRoutes.create.body };

export function CodeCreatePage(): ReactElement {
  return (
    <CreatePage
      {...PAGE_PROPS}
      title="New code"
      saveLabel="Make the code"
      defaultValues={{ courseIds: [] }}
    >
      <CodeFields />
    </CreatePage>
  );
}

export function CodeEditPage(): ReactElement {
  const getCourseNames = useCourseNames();
  return (
    <EditPage<AdminCode>
      {...PAGE_PROPS}
      getTitle={({ code }) => `Code ${code}`}
      actions={<CodeActions />}
      conflictFields={{
        courseIds: { render: ({ courseIds }) => getCourseNames(courseIds) },
      }}
    >
      <CodeFields />
    </EditPage>
  );
}

function CodeActions(): ReactElement | null {
  const navigate = useNavigate();
  const code = useRecordContext<AdminCode>();
  if (!code) {
    return null;
  }
  return (
    <>
      <DeleteButton
        id={code.id}
        name={code.code}
        message={`${describeLockout(code)} This cannot be undone.`}
      />
      <RevokeCodeButton code={code} />
      {code.active && !code.closed && (
        <>
          <ReplaceCodeButton
            code={code}
            variant="outlined"
            onReplaced={({ id }) => void navigate(`/codes/${id}`)}
          />
          <InvitationButton codeId={code.id} variant="outlined" />
        </>
      )}
    </>
  );
}
