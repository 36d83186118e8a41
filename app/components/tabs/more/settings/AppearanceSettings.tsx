import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../constants/spacing';
import { runWithFailureToast } from '../../../../services/failureToast';
import { updateSettings, useSettingsStore } from '../../../../stores/settingsStore';
import type { ThemePreference } from '../../../../types/theme';
import { ChipGroup } from '../../../common/chips/ChipGroup';
import { ListRow } from '../../../common/rows/ListRow';
import { RowGroup } from '../../../common/rows/RowGroup';
import { SettingSwitchRow } from './SettingSwitchRow';

const THEMES: ThemePreference[] = ['system', 'light', 'dark'];

export function AppearanceSettings(): ReactElement {
  const { t } = useTranslation('more', { keyPrefix: 'settings.appearance' });
  const theme = useSettingsStore((settings) => settings.theme);

  return (
    <RowGroup title={t('title')}>
      <View style={styles.theme}>
        <ListRow icon="contrast" label={t('theme')} />
        <ChipGroup
          label={t('theme')}
          options={THEMES.map((value) => ({ value, label: t(`themes.${value}`) }))}
          value={theme}
          onChange={(value) =>
            runWithFailureToast(updateSettings({ theme: value }), 'updateSettings')
          }
        />
      </View>
      <SettingSwitchRow
        name="hideNumbers"
        icon="eye-off"
        label={t('hideNumbers')}
        description={t('hideNumbersDescription')}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  theme: { paddingBottom: spacing.md },
});
