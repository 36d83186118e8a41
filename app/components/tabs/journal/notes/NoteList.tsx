import { useNavigation } from '@react-navigation/native';
import type { Note } from '@stillpond/contract/records/personal';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../constants/spacing';
import { useNoteSearch } from '../../../../hooks/journal/useNoteSearch';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { useRecords } from '../../../../hooks/useRecords';
import { noteStore } from '../../../../stores/recordStores';
import { selectIsSignedIn, useSessionStore } from '../../../../stores/sessionStore';
import { syncRecords } from '../../../../stores/syncStore';
import { sortNotes } from '../../../../utils/journal/notes';
import { RestoreFailureBanner } from '../../../account/RestoreFailureBanner';
import { SearchField } from '../../../common/fields/SearchField';
import { PageList } from '../../../common/layout/PageList';
import { LoadGate } from '../../../common/states/LoadGate';
import { IconLabel } from '../../../common/text/IconLabel';
import { BackupStatus } from '../BackupStatus';
import { ConflictNotice } from '../conflicts/ConflictNotice';
import { NoNotesState } from './NoNotesState';
import { NoteDrafts } from './NoteDrafts';
import { NoteRow } from './NoteRow';
import { WeekStrip } from './WeekStrip';

function renderNote({ item }: { item: Note }): ReactElement {
  return <NoteRow noteId={item.id} note={item} />;
}

export function NoteList(): ReactElement {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const { records, status, retry } = useRecords(noteStore);
  const notes = useMemo(() => sortNotes(records), [records]);
  const [query, setQuery] = useState('');
  const matches = useNoteSearch(notes, query);
  const isSignedIn = useSessionStore(selectIsSignedIn);
  const isSignInExpired = useSessionStore((session) => session.isSignInExpired);
  const sync = useAsyncAction('syncRecords', () => syncRecords());
  useAnnouncement(matches ? t('notes.matchCount', { count: matches.length }) : undefined);

  // A paused backup goes in the header, because few people reach the end of a long list.
  const backupStatus = <BackupStatus onExport={() => navigation.navigate('JournalData')} />;
  const header = (
    <View style={styles.header}>
      <WeekStrip notes={notes} />
      {(notes.length > 0 || query !== '') && (
        <SearchField label={t('notes.search')} value={query} onChangeText={setQuery} />
      )}
      {isSignInExpired && backupStatus}
      <RestoreFailureBanner />
      <ConflictNotice store={noteStore} />
      <NoteDrafts query={query} />
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      <View style={styles.privacy}>
        <IconLabel icon="lock-closed" label={t('notes.privacy')} />
      </View>
      {!isSignInExpired && backupStatus}
    </View>
  );

  return (
    <LoadGate status={status} onRetry={retry}>
      <PageList
        data={matches ?? notes}
        keyExtractor={(note) => note.id}
        renderItem={renderNote}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoNotesState isSearching={matches !== null} />}
        ListFooterComponent={footer}
        onRefresh={isSignedIn ? sync.run : undefined}
        refreshing={sync.isRunning}
      />
    </LoadGate>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.lg },
  privacy: { alignItems: 'center' },
});
