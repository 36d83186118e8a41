import { FormLabel, Typography } from '@mui/material';
import type { StaffRole } from '@stillpond/contract/routes/admin/session';
import type { ReactElement } from 'react';
import { TextInput } from 'react-admin';

import { ChipInput } from '../../../components/form/ChipInput';
import { FieldRow } from '../../../components/form/FieldRow';

export const ROLE_LABELS: Record<StaffRole, string> = {
  facilitator: 'Facilitator',
  owner: 'Owner',
};

export function StaffFields(): ReactElement {
  return (
    <>
      <FieldRow>
        <TextInput source="name" label="Name" helperText="Shown on their posts and answers." />
        <TextInput source="email" label="E-mail" type="email" autoComplete="off" />
      </FieldRow>
      <div>
        <FormLabel component="div">Role</FormLabel>
        <ChipInput source="role" label="Role" options={ROLE_LABELS} />
        <Typography variant="body2" color="textSecondary">
          Facilitators look after groups, the library and the community. Owners also manage staff
          and settings. Nobody can read a journal.
        </Typography>
      </div>
    </>
  );
}
