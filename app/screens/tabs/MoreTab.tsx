import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShoreScene } from '../../components/art/ShoreScene';
import { Badge } from '../../components/common/badge/Badge';
import { ScenePage } from '../../components/common/layout/ScenePage';
import { ListRow } from '../../components/common/rows/ListRow';
import { RowGroup } from '../../components/common/rows/RowGroup';
import { useSessionStore } from '../../stores/sessionStore';
import type { MoreScreenProps } from '../../types/navigation/moreStack';

export function MoreTab({ navigation }: MoreScreenProps<'MoreTab'>): ReactElement {
  const { t } = useTranslation(['more', 'common']);
  const rootNavigation = useNavigation();
  const unreadAnswerCount = useSessionStore((state) => state.unreadAnswerCount);

  return (
    <ScenePage scene={<ShoreScene title={t('title')} />}>
      <RowGroup>
        <ListRow
          icon="help-buoy"
          label={t('common:needHelp')}
          description={t('menu.helpDescription')}
          onPress={() => rootNavigation.navigate('Help')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="people"
          label={t('menu.community')}
          description={t('menu.communityDescription')}
          onPress={() => rootNavigation.navigate('Community')}
        />
        <ListRow
          icon="mail"
          label={t('menu.contact')}
          description={t('menu.contactDescription')}
          trailing={
            unreadAnswerCount > 0 && (
              <Badge tone="strong" label={t('menu.newAnswers', { count: unreadAnswerCount })} />
            )
          }
          onPress={() => rootNavigation.navigate('Contact')}
        />
        <ListRow
          icon="calendar"
          label={t('events.title')}
          description={t('menu.eventsDescription')}
          onPress={() => navigation.navigate('Events')}
        />
        <ListRow
          icon="compass"
          label={t('resources.title')}
          description={t('menu.resourcesDescription')}
          onPress={() => navigation.navigate('Resources')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="settings"
          label={t('settings.title')}
          description={t('menu.settingsDescription')}
          onPress={() => navigation.navigate('Settings')}
        />
      </RowGroup>
    </ScenePage>
  );
}
