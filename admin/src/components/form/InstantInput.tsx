import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { DateTimeInput, type DateTimeInputProps } from 'react-admin';

/** Edits an ISO instant in the browser's time zone. An incomplete entry gives an empty string. */
export function InstantInput(props: DateTimeInputProps): ReactElement {
  return <DateTimeInput parse={parseLocalDateTime} {...props} />;
}

function parseLocalDateTime(text: string): string {
  const dateTime = dayjs(text);
  return dateTime.isValid() ? dateTime.toISOString() : '';
}
