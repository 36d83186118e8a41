import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../constants/radius';
import { spacing } from '../../constants/spacing';
import { createStylesHook } from '../../hooks/createStylesHook';
import { Touchable } from '../common/buttons/Touchable';
import { Icon, type IconName } from '../common/icon/Icon';
import { Text } from '../common/text/Text';

interface TabBarItemProps {
  label: string;
  icon: IconName;
  selected: boolean;
  hasBadge: boolean;
  onPress: () => void;
}

export function TabBarItem({
  label,
  icon,
  selected,
  hasBadge,
  onPress,
}: TabBarItemProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = selected ? 'text' : 'textMuted';

  return (
    <Touchable
      role="tab"
      aria-label={hasBadge ? t('tabs.withNews', { label }) : label}
      aria-selected={selected}
      // Five labels cannot grow far, so iOS shows an enlarged one on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.item}
    >
      <View style={[styles.pill, selected && styles.selectedPill]}>
        <Icon name={icon} color={color} />
        {hasBadge && <View style={styles.badge} />}
      </View>
      <Text
        variant={selected ? 'captionStrong' : 'caption'}
        color={color}
        maxFontSizeMultiplier={1.25}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    item: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
    pill: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 56,
      height: 30,
      borderRadius: radius.pill,
      backgroundColor: colors.page,
    },
    selectedPill: { backgroundColor: colors.accentMuted },
    badge: {
      position: 'absolute',
      top: 0,
      right: spacing.sm,
      width: 12,
      height: 12,
      borderWidth: 2,
      borderColor: colors.page,
      borderRadius: radius.pill,
      backgroundColor: colors.accentText,
    },
  }),
);
