import type { CourseEvent } from '@stillpond/contract/records/content';
import dayjs from 'dayjs';
import { type ChangeEvent, type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { FieldRow } from '../../../components/form/FieldRow';
import { InstantInput } from '../../../components/form/InstantInput';

const DEFAULT_EVENT_MINUTES = 60;

/** Edits `startsAt` and `endsAt`. Moving the start keeps the event's duration. */
export function EventTimeInputs(): ReactElement {
  const { getValues, setValue } = useFormContext<Partial<CourseEvent>>();
  const [durationMinutes, setDurationMinutes] = useState(() =>
    getDurationMinutes(getValues('startsAt'), getValues('endsAt')),
  );

  function moveEnd({ target }: ChangeEvent<HTMLInputElement>): void {
    const endsAt = dayjs(target.value).add(durationMinutes, 'minute');
    if (endsAt.isValid()) {
      setValue('endsAt', endsAt.toISOString(), { shouldDirty: true });
    }
  }

  function updateDuration({ target }: ChangeEvent<HTMLInputElement>): void {
    setDurationMinutes(getDurationMinutes(getValues('startsAt'), target.value));
  }

  return (
    <FieldRow>
      <InstantInput
        source="startsAt"
        label="Starts"
        helperText="In this computer’s time zone."
        onChange={moveEnd}
      />
      <InstantInput source="endsAt" label="Ends" onChange={updateDuration} />
    </FieldRow>
  );
}

function getDurationMinutes(startsAt = '', endsAt = ''): number {
  const minutes = dayjs(endsAt).diff(startsAt, 'minute');
  return minutes > 0 ? minutes : DEFAULT_EVENT_MINUTES;
}
