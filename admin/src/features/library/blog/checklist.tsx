import RadioButtonUncheckedRounded from '@mui/icons-material/RadioButtonUncheckedRounded';
import { Stack } from '@mui/material';
import type { BlogPost } from '@stillpond/contract/records/content';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { TextListEditor } from '../../../components/form/TextListEditor';
import { SectionCard } from '../../../components/SectionCard';

export function ChecklistCard(): ReactElement {
  const { field } = useController<BlogPost, 'practices'>({ name: 'practices' });
  return (
    <SectionCard
      title="Practice checklist"
      description="Small things to tick off each day, such as “Eat one meal with attention”."
    >
      <TextListEditor
        path="practices"
        itemName="practice"
        items={field.value}
        onChange={field.onChange}
      />
    </SectionCard>
  );
}

export function ChecklistPreview(): ReactElement {
  const practices = useWatch<BlogPost, 'practices'>({ name: 'practices' });
  return (
    <Stack spacing={1.5}>
      {practices.map((practice, index) => (
        <Stack key={index} direction="row" spacing={1.5}>
          <RadioButtonUncheckedRounded sx={{ color: 'role.fieldOutline' }} />
          <span>{practice}</span>
        </Stack>
      ))}
    </Stack>
  );
}
