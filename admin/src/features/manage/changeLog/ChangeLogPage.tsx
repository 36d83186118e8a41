import { Box, Typography } from '@mui/material';
import type { AuditEntry } from '@stillpond/contract/routes/admin/audit';
import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';

import { getFieldLabel } from '../../../components/form/conflict/fieldLabels';
import { ListPage } from '../../../components/list/ListPage';
import { SearchFilter } from '../../../components/list/SearchFilter';
import { formatInstant } from '../../../utils/format';

const Column = DataTable.Col<AuditEntry>;

export function ChangeLogPage(): ReactElement {
  return (
    <ListPage
      title="Change log"
      subtitle="Who changed what in the console"
      sort={{ field: 'createdAt', order: 'DESC' }}
      filters={<SearchFilter label="Search by name or title" />}
      empty={{
        title: 'No changes yet',
        message: 'Whatever you and your colleagues add, change or delete will be listed here.',
      }}
    >
      <DataTable bulkActionButtons={false} rowClick={false} hover={false}>
        <Column
          label="Who"
          sx={{ minWidth: 140 }}
          render={({ staffName }) => <strong>{staffName}</strong>}
        />
        <Column label="What" render={(entry) => <ChangeDescription entry={entry} />} />
        <Column
          source="createdAt"
          label="When"
          render={({ createdAt }) => (
            <Typography variant="caption" color="textSecondary" noWrap>
              {formatInstant(createdAt)}
            </Typography>
          )}
        />
      </DataTable>
    </ListPage>
  );
}

function ChangeDescription({ entry }: { entry: AuditEntry }): ReactElement {
  const { action, noun, label, changedFields } = entry;
  return (
    <Box sx={{ overflowWrap: 'anywhere' }}>
      {upperFirst(action)} the {noun} {label && `“${label}”`}
      <Typography variant="caption" component="div" color="textSecondary" sx={{ fontWeight: 400 }}>
        {changedFields.map(getFieldLabel).join(' · ')}
      </Typography>
    </Box>
  );
}
