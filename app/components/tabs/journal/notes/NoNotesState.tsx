import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncStore } from '../../../../stores/syncStore';
import { EmptyState } from '../../../common/states/EmptyState';
import { LoadingState } from '../../../common/states/LoadingState';

export function NoNotesState({ isSearching }: { isSearching: boolean }): ReactElement | null {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const { isRestoring, error } = useSyncStore();

  if (isSearching) {
    return (
      <EmptyState
        icon="search"
        title={t('notes.noMatches')}
        message={t('notes.noMatchesMessage')}
      />
    );
  }
  if (isRestoring) {
    // `RestoreFailureBanner` shows the error.
    return error === null ? <LoadingState /> : null;
  }
  return (
    <EmptyState
      icon="pencil"
      title={t('notes.empty')}
      action={{ label: t('notes.write'), onPress: () => navigation.navigate('NoteEditor') }}
    />
  );
}
