import { LIMITS } from '@stillpond/contract/limits';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { NumberInput, SelectInput, TextInput } from 'react-admin';

import { FieldRow } from '../../../components/form/FieldRow';
import { ParagraphInput } from '../../../components/form/ParagraphInput';
import { SectionCard } from '../../../components/SectionCard';

const LENGTH_CHOICES = range(LIMITS.courseWeeks.min, LIMITS.courseWeeks.max + 1).map((weeks) => ({
  id: weeks,
  name: `${weeks} weeks`,
}));

export function CourseDetailsCard(): ReactElement {
  return (
    <SectionCard title="About the course">
      <FieldRow>
        <TextInput source="name" label="Name" />
        <SelectInput source="weeks" label="Length" choices={LENGTH_CHOICES} isRequired />
        <NumberInput
          source="order"
          label="Position"
          helperText="The app lists lower numbers first."
        />
      </FieldRow>
      <ParagraphInput
        source="description"
        label="Description"
        helperText="People read this when they choose a course."
      />
    </SectionCard>
  );
}
