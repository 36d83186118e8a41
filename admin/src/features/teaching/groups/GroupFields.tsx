import type { GroupInput } from '@stillpond/contract/routes/admin/groups';
import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { DateInput, SelectInput, TextInput } from 'react-admin';
import { useWatch } from 'react-hook-form';

import { FieldRow } from '../../../components/form/FieldRow';
import { SectionCard } from '../../../components/SectionCard';
import { CourseInput } from '../../library/courses/courseInputs';
import { PlaceInputs } from '../events/PlaceInputs';
import { BreaksInput } from './BreaksInput';
import { formatClassLength } from './describeGroup';
import { TimeZoneInput } from './TimeZoneInput';

const USUAL_CLASS_MINUTES = [45, 60, 75, 90, 105, 120, 135, 150, 180];

export function GroupFields(): ReactElement {
  return (
    <SectionCard>
      <FieldRow>
        <TextInput source="name" label="Name" placeholder="For example, Tuesday evening group" />
        <CourseInput />
      </FieldRow>
      <FieldRow>
        <DateInput source="startDate" label="First class" />
        <TextInput source="classTime" label="Start time" type="time" />
      </FieldRow>
      <FieldRow>
        <ClassLengthInput />
        <TimeZoneInput />
      </FieldRow>
      <PlaceInputs />
      <BreaksInput />
    </SectionCard>
  );
}

function ClassLengthInput(): ReactElement {
  const classMinutes = useWatch<GroupInput, 'classMinutes'>({ name: 'classMinutes' });
  const choices = uniq([...USUAL_CLASS_MINUTES, classMinutes]).map((minutes) => ({
    id: minutes,
    name: formatClassLength(minutes),
  }));
  return (
    <SelectInput
      source="classMinutes"
      label="Length"
      choices={choices}
      translateChoice={false}
      isRequired
    />
  );
}
