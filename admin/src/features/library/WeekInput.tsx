import { LIMITS } from '@stillpond/contract/limits';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { SelectInput } from 'react-admin';

import type { Choice } from '../../components/choices';

export function createWeekChoices(weekCount: number = LIMITS.courseWeeks.max): Choice[] {
  return range(1, weekCount + 1).map((week) => ({ id: week, name: `Week ${week}` }));
}

export function OptionalWeekInput({ helperText }: { helperText: string }): ReactElement {
  return (
    <SelectInput
      source="week"
      label="Week"
      choices={createWeekChoices()}
      emptyText="Any week"
      helperText={helperText}
      slotProps={{ select: { displayEmpty: true } }}
    />
  );
}
