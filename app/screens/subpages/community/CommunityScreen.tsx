import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../../components/common/buttons/Button';
import { RefreshIconButton } from '../../../components/common/buttons/RefreshIconButton';
import { Subpage } from '../../../components/common/layout/Subpage';
import { UnderlineTabs } from '../../../components/common/tabs/UnderlineTabs';
import { Feed } from '../../../components/community/feed/Feed';
import { useHasGroup } from '../../../hooks/community/useHasGroup';
import { useRemoteData } from '../../../hooks/community/useRemoteData';
import {
  FEED_FILTERS,
  type FeedFilter,
  feedStore,
  refreshFeed,
  trimFeeds,
} from '../../../stores/community/feedStore';
import type { RootScreenProps } from '../../../types/navigation/root';

export function CommunityScreen({ navigation }: RootScreenProps<'Community'>): ReactElement {
  const { t } = useTranslation('community');
  const hasGroup = useHasGroup();
  const [chosenFilter, setChosenFilter] = useState<FeedFilter>('all');
  const filter = hasGroup ? chosenFilter : 'all';
  const feed = useStore(feedStore, ({ values }) => values[filter]);
  const fetchFeed = useCallback(() => refreshFeed(filter), [filter]);
  const remoteData = useRemoteData(fetchFeed, feed !== undefined);
  useEffect(() => () => trimFeeds(), []);

  return (
    <Subpage
      title={t('title')}
      action={
        <RefreshIconButton refreshing={remoteData.isRefreshing} onRefresh={remoteData.refresh} />
      }
      footer={
        <Button
          icon="create"
          label={t('newThread.title')}
          onPress={() => navigation.navigate('NewThread', { isForGroup: filter === 'group' })}
        />
      }
    >
      {hasGroup && (
        <UnderlineTabs
          label={t('feed.filterLabel')}
          options={FEED_FILTERS.map((value) => ({ value, label: t(`feed.filters.${value}`) }))}
          value={filter}
          onChange={setChosenFilter}
        />
      )}
      <Feed key={filter} filter={filter} feed={feed} remoteData={remoteData} />
    </Subpage>
  );
}
