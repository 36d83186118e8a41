import type { WisdomItem } from '@stillpond/contract/records/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { Card } from '../../common/card/Card';
import { Text } from '../../common/text/Text';
import { FavouriteToggle } from './FavouriteToggle';
import { WisdomContent } from './WisdomContent';

const CARD_TONES = { quote: 'accent', poem: 'sunken', photo: 'outlined' } as const;

interface WisdomCardProps {
  item: WisdomItem;
  isForToday: boolean;
}

export function WisdomCard({ item, isForToday }: WisdomCardProps): ReactElement {
  const { t } = useTranslation('learn');
  const caption = isForToday ? t('wisdom.forToday') : t(`wisdom.types.${item.type}`);

  return (
    <Card tone={CARD_TONES[item.type]} style={styles.card}>
      <WisdomContent item={item} />
      <View style={styles.footer}>
        <Text variant="small" color="textMuted" style={styles.caption}>
          {[caption, item.attribution].filter(Boolean).join(' · ')}
        </Text>
        <FavouriteToggle item={item} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  footer: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  caption: { flex: 1 },
});
