import type { Thread } from '@stillpond/contract/records/community';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/spacing';
import type { RemoteData } from '../../../hooks/community/useRemoteData';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { type FeedFilter, loadOlderThreads } from '../../../stores/community/feedStore';
import type { Page } from '../../../utils/paging';
import { Button } from '../../common/buttons/Button';
import { PageList } from '../../common/layout/PageList';
import { EmptyState } from '../../common/states/EmptyState';
import { LoadGate } from '../../common/states/LoadGate';
import { FeedHeader } from './FeedHeader';
import { ThreadCard } from './ThreadCard';

interface FeedProps {
  filter: FeedFilter;
  feed: Page<Thread> | undefined;
  remoteData: RemoteData;
}

export function Feed({ filter, feed, remoteData }: FeedProps): ReactElement {
  const { t } = useTranslation('community');
  const { status, isRefreshing, refresh } = remoteData;
  const paging = useAsyncAction('loadOlderThreads', () => loadOlderThreads(filter));

  // The list loads more by itself. The button shows that it is doing so, and retries a failure.
  const loadMoreButton = (
    <Button
      label={t('feed.loadMore')}
      variant="neutral"
      loading={paging.isRunning}
      onPress={paging.run}
      style={styles.loadMoreButton}
    />
  );

  return (
    <PageList
      data={feed?.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ThreadCard thread={item} />}
      ListHeaderComponent={<FeedHeader remoteData={remoteData} />}
      ListEmptyComponent={
        <LoadGate status={status} retrying={isRefreshing} onRetry={refresh}>
          <EmptyState
            icon="chatbubbles"
            title={t('feed.emptyTitle')}
            message={t(`feed.emptyMessages.${filter}`)}
          />
        </LoadGate>
      }
      ListFooterComponent={feed?.nextCursor === undefined ? null : loadMoreButton}
      onEndReached={paging.run}
      refreshing={isRefreshing}
      onRefresh={refresh}
    />
  );
}

const styles = StyleSheet.create({
  loadMoreButton: { marginTop: spacing.md },
});
