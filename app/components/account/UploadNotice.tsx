import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/spacing';
import { Card } from '../common/card/Card';
import { Text } from '../common/text/Text';
import { NotesBackupSwitch } from './NotesBackupSwitch';

/** Says what signing in uploads, while the person can still keep their notes back. */
export function UploadNotice(): ReactElement {
  const { t } = useTranslation('sync');

  return (
    <Card tone="sunken" style={styles.card}>
      <Text variant="small">{t('uploadNotice')}</Text>
      <NotesBackupSwitch />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
});
