import type { WisdomItem } from '@stillpond/contract/records/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFavourite } from '../../../hooks/useFavourite';
import { Touchable } from '../../common/buttons/Touchable';
import { Icon } from '../../common/icon/Icon';

export function FavouriteToggle({ item }: { item: WisdomItem }): ReactElement {
  const { t } = useTranslation('learn');
  const [isFavourite, setFavourite] = useFavourite(item.id);
  const firstLine = item.text?.split('\n')[0] ?? t(`wisdom.types.${item.type}`);

  return (
    <Touchable
      role="checkbox"
      aria-label={t('wisdom.favourite', { text: firstLine })}
      aria-checked={isFavourite}
      onPress={() => setFavourite(!isFavourite)}
      style={styles.toggle}
    >
      <Icon
        name={isFavourite ? 'heart' : 'heart-outline'}
        color={isFavourite ? 'danger' : 'textMuted'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { alignItems: 'center', justifyContent: 'center' },
});
