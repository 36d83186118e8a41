import type { AdminCode, CodeInput } from '@stillpond/contract/routes/admin/codes';
import { union } from 'es-toolkit';
import type { ReactElement } from 'react';
import { BooleanInput, DateInput, NumberInput, TextInput, useRecordContext } from 'react-admin';
import { useFormContext } from 'react-hook-form';

import { FieldRow } from '../../../components/form/FieldRow';
import { SectionCard } from '../../../components/SectionCard';
import { CoursesInput } from '../../library/courses/courseInputs';
import { GroupInput } from '../groups/groupInputs';
import { useGroups } from '../groups/useGroups';

export function CodeFields(): ReactElement {
  const isNew = useRecordContext<AdminCode>() === undefined;
  return (
    <>
      <SectionCard title="What it opens">
        <FieldRow>
          {isNew && (
            <TextInput
              source="code"
              label="Code (optional)"
              helperText="Leave it empty for one that is hard to guess."
              autoComplete="off"
            />
          )}
          <TextInput
            source="label"
            label="Who it is for (optional)"
            helperText="Only facilitators see this."
          />
          <CodeGroupInput />
        </FieldRow>
        <CoursesInput />
      </SectionCard>
      <SectionCard
        title="Who can join"
        description="These limits never lock out someone who has already joined."
      >
        <FieldRow>
          <NumberInput
            source="maxUses"
            label="Places"
            min={1}
            helperText="Leave it empty for no limit."
          />
          <DateInput source="validFrom" label="First day to join (optional)" />
          <DateInput source="validTo" label="Last day to join (optional)" />
        </FieldRow>
        {!isNew && <BooleanInput source="closed" label="Closed to new people" helperText={false} />}
      </SectionCard>
    </>
  );
}

/** Choosing a group also ticks its course. */
function CodeGroupInput(): ReactElement {
  const { data: groups } = useGroups();
  const { getValues, setValue } = useFormContext<CodeInput>();

  function addGroupCourse(groupId: string): void {
    const courseId = groups?.find(({ id }) => id === groupId)?.courseId;
    if (!courseId) {
      return;
    }
    setValue('courseIds', union(getValues('courseIds'), [courseId]), { shouldValidate: true });
  }

  return (
    <GroupInput
      label="Group"
      emptyText="No group"
      helperText="Its people follow the group’s dates."
      onChange={addGroupCourse}
    />
  );
}
