import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabPage } from '../../components/common/layout/TabPage';
import { UnderlineTabs } from '../../components/common/tabs/UnderlineTabs';
import { ContentGate } from '../../components/content/ContentGate';
import { RefreshButton } from '../../components/content/RefreshButton';
import { BlogList } from '../../components/tabs/learn/BlogList';
import { ReadingList } from '../../components/tabs/learn/ReadingList';
import { WisdomList } from '../../components/tabs/learn/WisdomList';
import type { LearnSection, LearnStackParamList } from '../../types/navigation/learnStack';

const SECTIONS: LearnSection[] = ['readings', 'blog', 'wisdom'];
const SECTION_LISTS = { readings: ReadingList, blog: BlogList, wisdom: WisdomList };

export function LearnTab({
  route,
  navigation,
}: NativeStackScreenProps<LearnStackParamList, 'LearnTab'>): ReactElement {
  const { t } = useTranslation('learn');
  const section = route.params?.section ?? 'readings';
  const List = SECTION_LISTS[section];

  return (
    <TabPage title={t('title')} action={<RefreshButton />}>
      <UnderlineTabs
        label={t('title')}
        options={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
        value={section}
        onChange={(value) => navigation.setParams({ section: value })}
      />
      <ContentGate list={section}>{(refreshProps) => <List {...refreshProps} />}</ContentGate>
    </TabPage>
  );
}
