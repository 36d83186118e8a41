import { Box, TextField } from '@mui/material';
import type { CrisisLine, Provider } from '@stillpond/contract/records/provider';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { FieldRow } from '../../../components/form/FieldRow';
import { ListEditor } from '../../../components/form/ListEditor';
import { useErrorProps } from '../../../components/form/useErrorProps';
import { RADIUS } from '../../../theme/radius';

const EMPTY_LINE: CrisisLine = { name: '', phone: '', note: null };

export function CrisisLinesInput(): ReactElement {
  const { field } = useController<Provider, 'crisisLines'>({ name: 'crisisLines' });
  const getErrorProps = useErrorProps();
  return (
    <ListEditor
      itemName="crisis line"
      items={field.value}
      newItem={EMPTY_LINE}
      onChange={field.onChange}
    >
      {(line, onLineChange, index) => (
        <Box
          role="group"
          aria-label={`Crisis line ${index + 1}`}
          sx={{ p: 1.5, borderRadius: RADIUS.card, bgcolor: 'role.page' }}
        >
          <FieldRow>
            <TextField
              label="Name"
              value={line.name}
              onChange={({ target }) => onLineChange({ ...line, name: target.value })}
              {...getErrorProps(`crisisLines.${index}.name`)}
            />
            <TextField
              label="Phone"
              type="tel"
              value={line.phone}
              onChange={({ target }) => onLineChange({ ...line, phone: target.value })}
              {...getErrorProps(`crisisLines.${index}.phone`)}
            />
            <TextField
              label="Hours or a note (optional)"
              value={line.note ?? ''}
              onChange={({ target }) =>
                onLineChange({ ...line, note: target.value.trimStart() || null })
              }
              {...getErrorProps(`crisisLines.${index}.note`)}
            />
          </FieldRow>
        </Box>
      )}
    </ListEditor>
  );
}
