import { type StaffRecord, staffRoutes } from '@stillpond/contract/routes/admin/staff';
import type { ReactElement } from 'react';

import { FIELD_LABELS } from '../../../components/form/conflict/fieldLabels';
import { EditPage } from '../../../components/form/EditPage';
import { SectionCard } from '../../../components/SectionCard';
import { StaffFields } from './StaffFields';

export function StaffEditPage(): ReactElement {
  return (
    <EditPage<StaffRecord>
      listLabel="Staff"
      schema={staffRoutes.create.body}
      getTitle={({ name }) => name}
      conflictFields={FIELD_LABELS}
    >
      <SectionCard>
        <StaffFields />
      </SectionCard>
    </EditPage>
  );
}
