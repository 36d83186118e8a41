import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';

import type { DateTimeInputProps } from '../../types/device';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** A time needs some day to become a `Date`. No time zone changes its clocks on this one. */
const REFERENCE_DAY = '2001-01-15';

export function DateTimeInput(props: DateTimeInputProps): ReactElement {
  const { mode, label, value, displayText, minimumDay, maximumDay, onChange } = props;
  const pickerOptions = {
    mode,
    value: dayjs(mode === 'date' ? `${value}T12:00` : `${REFERENCE_DAY}T${value}`).toDate(),
    minimumDate: minimumDay ? dayjs(minimumDay).startOf('day').toDate() : undefined,
    maximumDate: maximumDay ? dayjs(maximumDay).endOf('day').toDate() : undefined,
    onValueChange: (_event: unknown, date: Date) =>
      onChange(dayjs(date).format(VALUE_FORMATS[mode])),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerOptions}
        display="compact"
        themeVariant={props.colorScheme}
        accessibilityLabel={label}
        style={styles.compactPicker}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={displayText}
      onPress={() => DateTimePickerAndroid.open(pickerOptions)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Text style={[props.fieldStyle, styles.fieldText]}>{displayText}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  compactPicker: { alignSelf: 'flex-start' },
  fieldText: { verticalAlign: 'middle' },
  pressed: { opacity: 0.7 },
});
