import type { BlockedMember } from '@stillpond/contract/records/community';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextLink } from '../../../components/common/buttons/TextLink';
import { PageScroll } from '../../../components/common/layout/PageScroll';
import { Subpage } from '../../../components/common/layout/Subpage';
import { ListRow } from '../../../components/common/rows/ListRow';
import { RowGroup } from '../../../components/common/rows/RowGroup';
import { EmptyState } from '../../../components/common/states/EmptyState';
import { LoadGate } from '../../../components/common/states/LoadGate';
import { Text } from '../../../components/common/text/Text';
import { useRemoteData } from '../../../hooks/community/useRemoteData';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { fetchBlockedMembers, setBlocked } from '../../../services/communityService';
import { showToast } from '../../../utils/toast';

export function BlockedMembersScreen(): ReactElement {
  const { t } = useTranslation('community');
  const [members, setMembers] = useState<BlockedMember[]>();
  const fetchMembers = useCallback(() => fetchBlockedMembers().then(setMembers), []);
  const { status, isRefreshing, refresh } = useRemoteData(fetchMembers, members !== undefined);
  const unblocking = useAsyncAction('unblockMember', async (member: BlockedMember) => {
    await setBlocked(member.id, false);
    setMembers((current) => current?.filter(({ id }) => id !== member.id));
    showToast(t('blocking.unblocked', { name: member.displayName }));
  });

  const rows = members?.map((member) => (
    <ListRow
      key={member.id}
      icon="eye-off"
      label={member.displayName}
      trailing={
        <TextLink
          label={t('blocking.unblock')}
          aria-label={t('blocking.unblockLabel', { name: member.displayName })}
          disabled={unblocking.isRunning}
          onPress={() => unblocking.run(member)}
        />
      }
    />
  ));

  return (
    <Subpage title={t('blocking.title')}>
      <PageScroll>
        <LoadGate status={status} retrying={isRefreshing} onRetry={refresh}>
          {members?.length === 0 ? (
            <EmptyState title={t('blocking.emptyTitle')} message={t('blocking.emptyMessage')} />
          ) : (
            <>
              <Text color="textMuted">{t('blocking.explanation')}</Text>
              <RowGroup>{rows}</RowGroup>
            </>
          )}
        </LoadGate>
      </PageScroll>
    </Subpage>
  );
}
