import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../../../contexts/ThemeContext';

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      size="large"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, minHeight: 160 },
});
