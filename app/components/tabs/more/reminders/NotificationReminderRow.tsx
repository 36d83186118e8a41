import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../constants/spacing';
import { useReminder } from '../../../../hooks/useReminder';
import type { ReminderId } from '../../../../types/reminders';
import { showErrorToast } from '../../../../utils/toast';
import { Banner } from '../../../common/banner/Banner';
import type { IconName } from '../../../common/icon/Icon';
import { SwitchRow } from '../../../common/rows/SwitchRow';
import { TimeField } from '../../../pickers/TimeField';

interface NotificationReminderRowProps {
  id: ReminderId;
  icon: IconName;
  description?: string;
}

export function NotificationReminderRow({
  id,
  ...rowProps
}: NotificationReminderRowProps): ReactElement {
  const { t } = useTranslation('reminders');
  const { isEnabled, time, isPermissionDenied, setEnabled, setTime } = useReminder(id);
  const label = t(`labels.${id}`);

  function openPhoneSettings(): void {
    openSettings().catch(() => showErrorToast(t('permission.openFailed')));
  }

  return (
    <View style={(isEnabled || isPermissionDenied) && styles.expanded}>
      <SwitchRow label={label} checked={isEnabled} onChange={setEnabled} {...rowProps} />
      {isEnabled && <TimeField label={t('timeLabel', { label })} value={time} onChange={setTime} />}
      {isPermissionDenied && (
        <Banner
          announce
          tone="accent"
          icon="notifications-off"
          message={t('permission.hint')}
          action={{
            label: t('permission.openSettings'),
            onPress: openPhoneSettings,
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  expanded: { paddingBottom: spacing.lg },
});
