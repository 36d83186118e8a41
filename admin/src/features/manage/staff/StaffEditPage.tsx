import { type StaffRecord, staffRoutes } from '@stillpond/contract/routes/admin/staff';
import type { ReactElement } from 'react';

import { EditPage } from '../../../components/form/EditPage';
import { SectionCard } from '../../../components/SectionCard';
import { StaffFields } from './StaffFields';

export function StaffEditPage(): ReactElement {
  return (
    <EditPage<StaffRecord>
      listLabel="Staff"
      schema={staffRoutes.create.body}
      getTitle={({ name }) => name}
    >
      <SectionCard>
        <StaffFields />
      </SectionCard>
    </EditPage>
  );
}
