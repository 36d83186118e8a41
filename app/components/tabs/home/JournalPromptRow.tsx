import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { MAX_HEADER_FONT_SCALE } from '../../../constants/typography';
import { Touchable } from '../../common/buttons/Touchable';
import { Icon, type IconName } from '../../common/icon/Icon';
import { Text } from '../../common/text/Text';

interface JournalPromptRowProps {
  icon: IconName;
  title: string;
  actionLabel: string;
  onPress: () => void;
}

/** A row under the day's ticks that opens one of the journal's editors. */
export function JournalPromptRow({
  icon,
  title,
  actionLabel,
  onPress,
}: JournalPromptRowProps): ReactElement {
  return (
    <Touchable aria-label={`${actionLabel}: ${title}`} onPress={onPress} style={styles.row}>
      <Icon name={icon} size={28} color="outline" />
      <Text style={styles.title}>{title}</Text>
      <Text variant="smallStrong" color="accentText" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {actionLabel}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
