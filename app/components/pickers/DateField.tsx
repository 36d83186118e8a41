import type { ReactElement } from 'react';

import { formatDate } from '../../utils/dateFormat';
import { DateTimeField, type DateTimeFieldProps } from './DateTimeField';

type DateFieldProps = Omit<DateTimeFieldProps, 'mode' | 'displayText'>;

/** `value` is a `Day`. */
export function DateField(props: DateFieldProps): ReactElement {
  return <DateTimeField {...props} mode="date" displayText={formatDate(props.value, 'full')} />;
}
