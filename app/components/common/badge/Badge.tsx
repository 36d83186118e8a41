import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../../constants/radius';
import { spacing } from '../../../constants/spacing';
import { useTheme } from '../../../contexts/ThemeContext';
import { Icon, type IconName } from '../icon/Icon';
import { Text } from '../text/Text';

const BADGE_TONES = {
  accent: { background: 'accentSoft', foreground: 'accentText' },
  neutral: { background: 'hairline', foreground: 'textMuted' },
  done: { background: 'sunken', foreground: 'done' },
  strong: { background: 'accent', foreground: 'onAccent' },
} as const;

interface BadgeProps {
  label: string;
  tone?: keyof typeof BADGE_TONES;
  icon?: IconName;
}

export function Badge({ label, tone = 'accent', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = BADGE_TONES[tone];

  // The outer row keeps the pill from stretching in a column, and leaves alignment to the parent.
  return (
    <View style={styles.row}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={13} color={foreground} />}
        <Text variant="captionStrong" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
