import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { useDownloadsStore } from '../../../stores/downloads/downloadsStore';
import { setKeepsWeekDownloaded } from '../../../stores/downloads/reconciliation';
import { Card } from '../../common/card/Card';
import { RowGroup } from '../../common/rows/RowGroup';
import { SwitchRow } from '../../common/rows/SwitchRow';
import { Text } from '../../common/text/Text';

export function DownloadSettings({ usedSize }: { usedSize: string }): ReactElement {
  const { t } = useTranslation('practice');
  const keepsWeekDownloaded = useDownloadsStore((state) => state.keepsWeekDownloaded);

  return (
    <View style={styles.settings}>
      <Card tone="sunken">
        <Text variant="display" align="center">
          {usedSize}
        </Text>
        <Text variant="small" color="textMuted" align="center">
          {t('downloads.spaceUsed')}
        </Text>
      </Card>
      <RowGroup>
        <SwitchRow
          label={t('downloads.keepWeek')}
          description={t('downloads.keepWeekDescription')}
          checked={keepsWeekDownloaded}
          onChange={setKeepsWeekDownloaded}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  settings: { gap: spacing.md, paddingBottom: spacing.md },
});
