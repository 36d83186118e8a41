import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '../../constants/spacing';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { runInBackground } from '../../services/crashService';
import { useNotesBackupStore } from '../../stores/notesBackupStore';
import { syncRecords, useSyncStore } from '../../stores/syncStore';
import { TextLink } from '../common/buttons/TextLink';
import { IconLabel } from '../common/text/IconLabel';

function syncInBackground(): void {
  runInBackground(syncRecords(), 'syncRecords');
}

/** Says whether a signed-in member's changes are backed up. Syncs whenever its screen opens. */
export function SyncProgress({ align }: { align?: 'center' }): ReactElement {
  const { t } = useTranslation('sync');
  const isNotesBackupOn = useNotesBackupStore((state) => state.isEnabled);
  // An empty outbox says nothing about the backup until the server has been reached.
  const pendingCount = useSyncStore((state) =>
    state.isRestoring && state.pendingCount === 0 ? null : state.pendingCount,
  );
  const sync = useAsyncAction('syncRecords', () => syncRecords());
  useFocusEffect(syncInBackground);

  return (
    <View style={[styles.row, { justifyContent: align }]}>
      {pendingCount === null && <IconLabel icon="cloud" label={t('status.unchecked')} />}
      {pendingCount === 0 && (
        <IconLabel
          icon="cloud-done"
          iconColor="done"
          label={t(isNotesBackupOn ? 'status.backedUp' : 'status.backedUpExceptNotes')}
        />
      )}
      {pendingCount !== null && pendingCount > 0 && (
        <>
          <IconLabel icon="cloud-upload" label={t('status.waiting', { count: pendingCount })} />
          <TextLink label={t('actions.syncNow')} disabled={sync.isRunning} onPress={sync.run} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    minHeight: MIN_TARGET_SIZE,
  },
});
