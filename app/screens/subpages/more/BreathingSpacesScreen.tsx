import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Cover } from '../../../components/art/Cover';
import { PageScroll } from '../../../components/common/layout/PageScroll';
import { Subpage } from '../../../components/common/layout/Subpage';
import { RowGroup } from '../../../components/common/rows/RowGroup';
import { Text } from '../../../components/common/text/Text';
import { DailyReminderRow } from '../../../components/tabs/more/reminders/DailyReminderRow';
import { spacing } from '../../../constants/spacing';

export function BreathingSpacesScreen(): ReactElement {
  const { t } = useTranslation('reminders');

  return (
    <Subpage title={t('breathingSpaces.title')}>
      <PageScroll>
        <View style={styles.introduction}>
          <Cover cover="breathingSpace" size={112} />
          <Text color="textMuted" align="center">
            {t('breathingSpaces.introduction')}
          </Text>
        </View>
        <RowGroup>
          <DailyReminderRow id="breathingSpace1" icon="partly-sunny" />
          <DailyReminderRow id="breathingSpace2" icon="sunny" />
          <DailyReminderRow id="breathingSpace3" icon="moon" />
        </RowGroup>
      </PageScroll>
    </Subpage>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.lg, marginBottom: spacing.sm },
});
