import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../../constants/radius';
import { spacing } from '../../../constants/spacing';
import { useTheme } from '../../../contexts/ThemeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { TextLink } from '../buttons/TextLink';
import { Icon, type IconName } from '../icon/Icon';
import { Text } from '../text/Text';

const BANNER_TONES = {
  neutral: { background: 'sunken', iconColor: 'textMuted', defaultIcon: 'information-circle' },
  accent: { background: 'accentSoft', iconColor: 'accentText', defaultIcon: 'information-circle' },
  error: { background: 'dangerSoft', iconColor: 'danger', defaultIcon: 'alert-circle' },
} as const;

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof BANNER_TONES;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Whether screen readers read the message as it appears. An error is read by default. */
  announce?: boolean;
}

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
  announce = tone === 'error',
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { background, iconColor, defaultIcon } = BANNER_TONES[tone];
  useAnnouncement(announce ? message : undefined);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon ?? defaultIcon} size={20} color={iconColor} />
      <View style={styles.content}>
        {title ? <Text variant="smallStrong">{title}</Text> : null}
        <Text role={announce ? 'alert' : undefined} variant="small">
          {message}
        </Text>
        {action && <TextLink {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radius.card },
  content: { flex: 1 },
  action: { marginBottom: -spacing.sm },
});
