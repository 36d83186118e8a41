import type { ContactMessage } from '@stillpond/contract/records/contact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/spacing';
import { useNewAnswers } from '../../hooks/community/useNewAnswers';
import type { RemoteData } from '../../hooks/community/useRemoteData';
import { useSessionStore } from '../../stores/sessionStore';
import { PageList } from '../common/layout/PageList';
import { EmptyState } from '../common/states/EmptyState';
import { LoadGate } from '../common/states/LoadGate';
import { HelpLink } from '../community/HelpLink';
import { StaleDataBanner } from '../community/StaleDataBanner';
import { MessageCard } from './MessageCard';
import { SignInBanner } from './SignInBanner';

interface MessageListProps {
  messages: ContactMessage[] | undefined;
  remoteData: RemoteData;
  onWrite: () => void;
}

export function MessageList({
  messages = [],
  remoteData,
  onWrite,
}: MessageListProps): ReactElement {
  const { t } = useTranslation('contact');
  const isSignInExpired = useSessionStore((state) => state.isSignInExpired);
  const hasNewAnswer = useNewAnswers(messages);
  const { status, isRefreshing, refresh } = remoteData;

  const header = (
    <View style={styles.header}>
      {isSignInExpired ? <SignInBanner /> : <StaleDataBanner remoteData={remoteData} />}
    </View>
  );

  return (
    <PageList
      // New answers come first, since showing the list marks them as read.
      data={[...messages.filter(hasNewAnswer), ...messages.filter((item) => !hasNewAnswer(item))]}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <MessageCard message={item} isAnswerNew={hasNewAnswer(item)} />}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <LoadGate status={status} retrying={isRefreshing} onRetry={refresh}>
          <EmptyState
            icon="mail"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{ label: t('write'), onPress: onWrite }}
          />
        </LoadGate>
      }
      ListFooterComponent={<HelpLink align="center" />}
      ListFooterComponentStyle={styles.footer}
      refreshing={isRefreshing}
      onRefresh={refresh}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.sm },
});
