import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, MIN_TARGET_SIZE, spacing } from '../../../constants/spacing';
import { MAX_HEADER_FONT_SCALE } from '../../../constants/typography';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';

export interface SubpageHeaderProps {
  title: string;
  action?: ReactNode;
  /** Replaces going back. */
  onBack?: () => void;
}

export function SubpageHeader({ title, action, onBack }: SubpageHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t('actions.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <Text
        variant="heading"
        headingLevel={1}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1 },
  action: { flexDirection: 'row', alignItems: 'center', minWidth: MIN_TARGET_SIZE },
});
