import { useNavigation } from '@react-navigation/native';
import type { PracticeSession } from '@stillpond/contract/records/personal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextLink } from '../../../common/buttons/TextLink';
import { SectionHeading } from '../../../common/text/SectionHeading';
import { Text } from '../../../common/text/Text';
import { SessionRow } from '../../practice/SessionRow';

const RECENT_SESSION_COUNT = 5;

/** `sessions` must be newest first. */
export function RecentPractice({
  sessions,
}: {
  sessions: readonly PracticeSession[];
}): ReactElement {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();

  return (
    <View>
      <SectionHeading
        title={t('progress.recent')}
        trailing={
          <TextLink
            label={t('progress.history')}
            onPress={() => navigation.navigate('PracticeHistory')}
          />
        }
      />
      {sessions.length === 0 && (
        <Text variant="small" color="textMuted">
          {t('progress.recentEmpty')}
        </Text>
      )}
      {sessions.slice(0, RECENT_SESSION_COUNT).map((session) => (
        <SessionRow key={session.id} session={session} />
      ))}
    </View>
  );
}
