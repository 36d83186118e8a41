import { Image } from 'expo-image';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../../constants/radius';
import { spacing } from '../../../constants/spacing';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useToken } from '../../../hooks/useToken';
import { getPhotoSource } from '../../../services/photoService';
import { useRefreshStore } from '../../../stores/refreshStore';
import { Icon } from '../../common/icon/Icon';
import { Text } from '../../common/text/Text';

interface WisdomPhotoProps {
  imageKey: string;
  aspectRatio: number;
}

/** Has no name for screen readers, because its card shows the photo's description as text. */
export function WisdomPhoto({ imageKey, aspectRatio }: WisdomPhotoProps): ReactElement {
  const { t } = useTranslation('learn');
  const styles = useStyles();
  const token = useToken();
  const source = useMemo(
    () => (token === null ? null : getPhotoSource(imageKey, token)),
    [imageKey, token],
  );
  const [failedKey, setFailedKey] = useState<string | null>(null);

  // Each content refresh, such as the one after reconnecting, tries a failed photo again.
  useEffect(() => useRefreshStore.subscribe(() => setFailedKey(null)), []);

  if (failedKey === imageKey) {
    return (
      <View style={[styles.frame, styles.notice]}>
        <Icon name="image" color="textMuted" />
        <Text variant="small" color="textMuted" align="center">
          {t('wisdom.photoUnavailable')}
        </Text>
      </View>
    );
  }
  return (
    <Image
      accessibilityLabel=""
      source={source}
      recyclingKey={imageKey}
      cachePolicy="disk"
      onError={() => setFailedKey(imageKey)}
      style={[styles.frame, { aspectRatio }]}
    />
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    frame: {
      width: '100%',
      marginBottom: spacing.xs,
      borderRadius: radius.cover,
      backgroundColor: colors.hairline,
    },
    notice: { alignItems: 'center', gap: spacing.xs, padding: spacing.lg },
  }),
);
