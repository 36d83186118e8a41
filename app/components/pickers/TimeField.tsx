import type { ReactElement } from 'react';

import { formatTimeOfDay } from '../../utils/dateFormat';
import { DateTimeField, type DateTimeFieldProps } from './DateTimeField';

type TimeFieldProps = Omit<
  DateTimeFieldProps,
  'mode' | 'displayText' | 'minimumDay' | 'maximumDay'
>;

/** `value` is a `TimeOfDay`. */
export function TimeField(props: TimeFieldProps): ReactElement {
  return <DateTimeField {...props} mode="time" displayText={formatTimeOfDay(props.value)} />;
}
