import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../../constants/radius';
import { spacing } from '../../../constants/spacing';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { Touchable } from '../../common/buttons/Touchable';
import { Card } from '../../common/card/Card';
import { Icon } from '../../common/icon/Icon';
import { IconLabel } from '../../common/text/IconLabel';
import { Text } from '../../common/text/Text';

const PLAY_BUTTON_SIZE = 48;

interface PracticeCardProps {
  title: string;
  detail: string;
  isMain?: boolean;
  isPractised?: boolean;
  onPress: () => void;
  /** A second control, under the one that plays. */
  children?: ReactNode;
}

export function PracticeCard({
  title,
  detail,
  isMain = false,
  isPractised = false,
  onPress,
  children,
}: PracticeCardProps): ReactElement {
  const { t } = useTranslation('home');
  const styles = useStyles();

  return (
    <Card tone={isMain ? 'accent' : 'outlined'} style={styles.card}>
      <Touchable
        aria-label={t('today.play', { title, detail })}
        onPress={onPress}
        style={styles.row}
      >
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          {isPractised ? (
            <IconLabel icon="checkmark-circle" iconColor="done" label={detail} />
          ) : (
            <Text variant="small" color="textMuted">
              {detail}
            </Text>
          )}
        </View>
        <View style={[styles.playButton, isMain && styles.mainPlayButton]}>
          <Icon name="play" size={20} color={isMain ? 'onAccent' : 'accentText'} />
        </View>
      </Touchable>
      {children ? (
        <View style={[styles.footer, isMain && styles.mainFooter]}>{children}</View>
      ) : null}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    card: { gap: 0, paddingVertical: 0 },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.md,
    },
    texts: { flex: 1 },
    playButton: {
      alignItems: 'center',
      justifyContent: 'center',
      width: PLAY_BUTTON_SIZE,
      height: PLAY_BUTTON_SIZE,
      // A triangle looks centred only when it sits slightly to the right.
      paddingLeft: 2,
      borderRadius: radius.pill,
      backgroundColor: colors.accentSoft,
    },
    mainPlayButton: { backgroundColor: colors.accent },
    footer: { borderTopWidth: 1, borderTopColor: colors.hairline },
    mainFooter: { borderTopColor: colors.accentMuted },
  }),
);
