import type { DateTimeInputProps } from '@stillpond/app/types/device';
import { type CSSProperties, type ReactElement, useState } from 'react';
import { StyleSheet, Text } from 'react-native';

const INPUT_STYLE: CSSProperties = {
  flex: 1,
  minWidth: 0,
  border: 0,
  background: 'none',
  color: 'inherit',
  font: 'inherit',
};

export function DateTimeInput(props: DateTimeInputProps): ReactElement {
  const { mode, label, value, minimumDay, maximumDay, colorScheme, fieldStyle, onChange } = props;
  // A half-typed value stays here, because a phone's picker only ever reports valid ones.
  const [draftValue, setDraftValue] = useState<string | null>(null);

  return (
    <Text style={[fieldStyle, styles.field]}>
      <input
        required
        type={mode}
        aria-label={label}
        value={draftValue ?? value}
        min={minimumDay ?? '1900-01-01'}
        max={maximumDay ?? '2999-12-31'}
        style={{ ...INPUT_STYLE, colorScheme }}
        onBlur={() => setDraftValue(null)}
        onChange={({ target }) => {
          setDraftValue(target.validity.valid ? null : target.value);
          if (target.validity.valid) {
            onChange(target.value);
          }
        }}
      />
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { display: 'flex' },
});
