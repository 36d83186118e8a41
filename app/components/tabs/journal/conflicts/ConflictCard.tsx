import type { PersonalRecord } from '@stillpond/contract/records/personal';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../constants/spacing';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { useConfirm } from '../../../../hooks/useConfirm';
import { getRecordText } from '../../../../services/records/versions';
import type { RecordStore } from '../../../../stores/records/createRecordStore';
import type { Conflict } from '../../../../types/records';
import { formatDateTime } from '../../../../utils/dateFormat';
import { joinDetails } from '../../../../utils/journal/journalText';
import { showToast } from '../../../../utils/toast';
import { Button } from '../../../common/buttons/Button';
import { TextLink } from '../../../common/buttons/TextLink';
import { Card } from '../../../common/card/Card';
import { SectionHeading } from '../../../common/text/SectionHeading';
import { Text } from '../../../common/text/Text';

interface ConflictCardProps<Content> {
  title: string;
  store: RecordStore<Content>;
  conflict: Conflict<Content>;
  /** Further actions. */
  children?: ReactNode;
}

function VersionText({ label, version }: { label: string; version: PersonalRecord }): ReactElement {
  const { t } = useTranslation('journal');
  const text = getRecordText(version);

  return (
    <>
      <Text variant="caption" color="textMuted">
        {joinDetails(label, formatDateTime(version.updatedAt))}
      </Text>
      {text === '' ? (
        <Text color="textMuted">{t(version.deleted ? 'conflicts.deleted' : 'notes.untitled')}</Text>
      ) : (
        <Text selectable>{text}</Text>
      )}
    </>
  );
}

/** The current text above the text that lost to it. Restoring swaps them, so neither is erased. */
export function ConflictCard<Content extends PersonalRecord>({
  title,
  store,
  conflict: { record, version },
  children,
}: ConflictCardProps<Content>): ReactElement {
  const { t } = useTranslation('journal');
  const confirm = useConfirm();

  const restore = useAsyncAction('restoreConflict', async () => {
    await store.restoreConflict(record.id, version.revision);
    showToast(t('conflicts.restored'));
  });

  const discard = useAsyncAction('discardConflict', async () => {
    const isConfirmed = await confirm({
      title: t('conflicts.discardTitle'),
      message: t('editor.deleteMessage'),
      confirmLabel: t('drafts.discardConfirm'),
      destructive: true,
    });
    if (isConfirmed) {
      await store.discardConflict(record.id, version.revision);
    }
  });

  return (
    <View style={styles.conflict}>
      <SectionHeading title={title} />
      <Card tone="sunken">
        <VersionText label={t('conflicts.current')} version={record} />
      </Card>
      <Card style={styles.otherVersion}>
        <VersionText label={t('conflicts.other')} version={version} />
        <Button
          variant="soft"
          label={t('conflicts.restore')}
          loading={restore.isRunning}
          onPress={restore.run}
          style={styles.restoreButton}
        />
        {children}
        <TextLink
          align="center"
          color="danger"
          label={t('conflicts.discard')}
          onPress={discard.run}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  conflict: { gap: spacing.sm },
  otherVersion: { paddingBottom: spacing.xs },
  restoreButton: { marginTop: spacing.md },
});
