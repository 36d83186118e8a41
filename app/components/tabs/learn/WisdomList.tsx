import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { useContentStore } from '../../../stores/contentStore';
import { favouriteStore } from '../../../stores/recordStores';
import { orderWisdom } from '../../../utils/wisdomList';
import { ChipGroup } from '../../common/chips/ChipGroup';
import { FilterBar } from '../../common/layout/FilterBar';
import { PageList } from '../../common/layout/PageList';
import type { RefreshProps } from '../../common/layout/useRefreshControl';
import { EmptyState } from '../../common/states/EmptyState';
import { WisdomCard } from './WisdomCard';

const FILTERS = ['all', 'favourites'] as const;

export function WisdomList(refreshProps: RefreshProps): ReactElement {
  const { t } = useTranslation('learn');
  const wisdom = useContentStore((state) => state.wisdom);
  const { records: favourites } = useRecords(favouriteStore);
  const today = useToday();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');

  const allItems = useMemo(() => orderWisdom(wisdom, today), [wisdom, today]);
  const favouriteItems = useMemo(() => {
    const favouriteIds = new Set(favourites.map(({ wisdomItemId }) => wisdomItemId));
    return allItems.filter(({ id }) => favouriteIds.has(id));
  }, [allItems, favourites]);

  return (
    <>
      <FilterBar>
        <ChipGroup
          label={t('wisdom.filter')}
          options={FILTERS.map((value) => ({ value, label: t(`wisdom.${value}.label`) }))}
          value={filter}
          onChange={setFilter}
        />
      </FilterBar>
      <PageList
        key={filter}
        data={filter === 'all' ? allItems : favouriteItems}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        renderItem={({ item }) => <WisdomCard item={item} isForToday={item === allItems[0]} />}
        ListEmptyComponent={
          <EmptyState
            icon="heart"
            title={t(`wisdom.${filter}.emptyTitle`)}
            message={t(`wisdom.${filter}.emptyMessage`)}
          />
        }
        {...refreshProps}
      />
    </>
  );
}
