import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../../constants/radius';
import { MIN_TARGET_SIZE, spacing } from '../../../constants/spacing';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../icon/Icon';
import { BareTextInput } from './BareTextInput';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <BareTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" size={20} color="textMuted" />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close-circle"
            iconSize={20}
            color="textMuted"
            label={t('fields.clearSearch')}
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    field: { justifyContent: 'center' },
    input: {
      minHeight: 48,
      paddingHorizontal: MIN_TARGET_SIZE,
      paddingVertical: spacing.sm,
      borderRadius: radius.button,
      backgroundColor: colors.sunken,
    },
    searchIcon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
    clearButton: { position: 'absolute', right: 0 },
  }),
);
