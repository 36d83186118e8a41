import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageScroll } from '../../../components/common/layout/PageScroll';
import { Subpage } from '../../../components/common/layout/Subpage';
import { ListRow } from '../../../components/common/rows/ListRow';
import { RowGroup } from '../../../components/common/rows/RowGroup';
import { ReminderSettings } from '../../../components/tabs/more/reminders/ReminderSettings';
import { AccountSettings } from '../../../components/tabs/more/settings/AccountSettings';
import { AppearanceSettings } from '../../../components/tabs/more/settings/AppearanceSettings';
import { CourseSettings } from '../../../components/tabs/more/settings/CourseSettings';
import { PrivacySettings } from '../../../components/tabs/more/settings/PrivacySettings';
import type { MoreScreenProps } from '../../../types/navigation/moreStack';

export function SettingsScreen({ navigation }: MoreScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('more');

  return (
    <Subpage title={t('settings.title')}>
      <PageScroll>
        <ReminderSettings onOpenBreathingSpaces={() => navigation.navigate('BreathingSpaces')} />
        <CourseSettings />
        <AccountSettings />
        <AppearanceSettings />
        <PrivacySettings />
        <RowGroup>
          <ListRow
            icon="information-circle"
            label={t('about.row')}
            description={t('about.rowDescription')}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </PageScroll>
    </Subpage>
  );
}
