import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { i18n } from '../../../../configs/i18n';
import { runWithFailureToast } from '../../../../services/failureToast';
import { unlockJournal } from '../../../../stores/journal/lockStore';
import { showErrorToast } from '../../../../utils/toast';
import { PageScroll } from '../../../common/layout/PageScroll';
import { EmptyState } from '../../../common/states/EmptyState';

function requestUnlock(): void {
  const unlock = unlockJournal().then((result) => {
    if (result === 'noPasscode') {
      showErrorToast(i18n.t('journal:lock.paused'));
    }
  });
  runWithFailureToast(unlock, 'unlockJournal');
}

/** Stands in for a locked screen's body. It prompts when the person navigates to the screen. */
export function LockedState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation('journal');

  // Android's passcode screen backgrounds the app, so prompting on each return would loop.
  useFocusEffect(
    useCallback(() => {
      if (AppState.currentState === 'active') {
        requestUnlock();
      }
    }, []),
  );

  return (
    <PageScroll>
      <EmptyState
        icon="lock-closed"
        title={t('lock.title')}
        message={message ?? t('lock.message')}
        action={{ label: t('lock.unlock'), onPress: requestUnlock }}
      />
    </PageScroll>
  );
}
