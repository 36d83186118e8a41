import { useNavigation } from '@react-navigation/native';
import type { WisdomItem } from '@stillpond/contract/records/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWisdomPhotoPrefetch } from '../../../hooks/useWisdomPhotoPrefetch';
import { Card } from '../../common/card/Card';
import { Text } from '../../common/text/Text';
import { WisdomContent } from './WisdomContent';

/** Today's item on Home. It opens the Wisdom list, where it comes first. */
export function DailyWisdomCard({ item }: { item: WisdomItem }): ReactElement {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  useWisdomPhotoPrefetch();

  function openWisdom(): void {
    navigation.navigate('Tabs', {
      screen: 'Learn',
      params: { screen: 'LearnTab', params: { section: 'wisdom' } },
    });
  }

  return (
    <Card tone="sunken" onPress={openWisdom}>
      <WisdomContent item={item} compact />
      <Text variant="small" color="textMuted">
        {[t('wisdom.forToday'), item.attribution].filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
}
