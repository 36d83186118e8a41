import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../constants/spacing';
import { useRecord } from '../../../../hooks/useRecords';
import { useToday } from '../../../../hooks/useToday';
import { practiceSessionStore } from '../../../../stores/recordStores';
import { formatRelativeDay } from '../../../../utils/dateFormat';
import { joinDetails } from '../../../../utils/journal/journalText';
import { describeMood, getNotePreview, type NoteValues } from '../../../../utils/journal/notes';
import { getSessionTitle } from '../../../../utils/practice/practiceSession';
import { Companion } from '../../../art/Companion';
import { Badge } from '../../../common/badge/Badge';
import { Touchable } from '../../../common/buttons/Touchable';
import { Text } from '../../../common/text/Text';

interface NoteRowProps {
  noteId: string;
  note: NoteValues;
  isDraft?: boolean;
}

export const NoteRow = memo(function NoteRow({
  noteId,
  note,
  isDraft = false,
}: NoteRowProps): ReactElement {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const today = useToday();
  const { record: session } = useRecord(practiceSessionStore, note.sessionId ?? '');
  const { title, body } = getNotePreview(note);
  const details = joinDetails(
    formatRelativeDay(note.date, today),
    note.worksheet?.title,
    session && getSessionTitle(session),
  );
  // A set, because the mood is also the title of a note without text.
  const spokenParts = new Set([
    isDraft && t('drafts.badge'),
    details,
    title,
    describeMood(note.mood),
    body,
  ]);

  return (
    <Touchable
      aria-label={[...spokenParts].filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('NoteEditor', { noteId })}
      style={styles.row}
    >
      <Companion size={44} mood={note.mood} />
      <View style={styles.texts}>
        <View style={styles.details}>
          {isDraft && <Badge tone="accent" icon="pencil" label={t('drafts.badge')} />}
          <Text variant="caption" color="textMuted" numberOfLines={2} style={styles.detailsText}>
            {details}
          </Text>
        </View>
        <Text variant="bodyStrong" numberOfLines={body ? 2 : 3}>
          {title}
        </Text>
        {body !== '' && (
          <Text variant="small" color="textMuted" numberOfLines={3}>
            {body}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  detailsText: { flexShrink: 1 },
});
