import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { useNotesBackupStore } from '../../../stores/notesBackupStore';
import { useSessionStore } from '../../../stores/sessionStore';
import { ExpiredSignInBanner } from '../../account/ExpiredSignInBanner';
import { SyncProgress } from '../../account/SyncProgress';
import { TextLink } from '../../common/buttons/TextLink';
import { Card } from '../../common/card/Card';
import { Text } from '../../common/text/Text';

/** Says whether the journal is backed up, and offers the ways to keep it if it is not. */
export function BackupStatus({ onExport }: { onExport: () => void }): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { access, member, isSignInExpired } = useSessionStore();
  const isNotesBackupOn = useNotesBackupStore((state) => state.isEnabled);

  if (isSignInExpired) {
    return <ExpiredSignInBanner />;
  }
  if (member && isNotesBackupOn) {
    return <SyncProgress align="center" />;
  }
  return (
    <Card tone="sunken" style={styles.card}>
      <Text variant="smallStrong">{t(member ? 'status.notesOff' : 'status.guest')}</Text>
      <Text variant="small" color="textMuted">
        {t(member ? 'status.notesOffMessage' : 'status.guestMessage')}
      </Text>
      <View style={styles.actions}>
        {member && (
          <TextLink
            label={t('actions.openSettings')}
            onPress={() => navigation.navigate('Account')}
          />
        )}
        {!member && access === 'granted' && (
          <TextLink label={t('actions.register')} onPress={() => navigation.navigate('Register')} />
        )}
        <TextLink label={t('actions.export')} onPress={onExport} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
});
