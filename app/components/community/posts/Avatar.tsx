import type { Post } from '@stillpond/contract/records/community';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { artColors, scenePalettes } from '../../../constants/artColors';
import { radius } from '../../../constants/radius';
import { useTheme } from '../../../contexts/ThemeContext';
import { Icon } from '../../common/icon/Icon';
import { Text } from '../../common/text/Text';

const MEMBER_COLORS = [
  scenePalettes.day.water,
  scenePalettes.day.farHill,
  scenePalettes.dusk.sky,
  scenePalettes.dusk.water,
  artColors.petal,
  artColors.passedStone,
];

function getMemberColor(memberId: string): string | undefined {
  return MEMBER_COLORS[Number.parseInt(memberId.slice(-4), 16) % MEMBER_COLORS.length];
}

/** A member's shows their initial. Only a facilitator's is amber. */
export function Avatar({ post }: { post: Post }): ReactElement {
  const { colors } = useTheme();
  const { authorId, authorName, authorRole } = post;

  if (authorId === null) {
    const isFacilitator = authorRole === 'facilitator';
    const backgroundColor = isFacilitator ? colors.accent : colors.hairline;
    return (
      <View aria-hidden style={[styles.avatar, { backgroundColor }]}>
        {isFacilitator ? (
          <Icon name="leaf" size={18} color="onAccent" />
        ) : (
          <Icon name="person" size={18} color="textMuted" />
        )}
      </View>
    );
  }
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: getMemberColor(authorId) }]}>
      <Text variant="heading" color="onAccent" allowFontScaling={false}>
        {Array.from(authorName.toUpperCase())[0]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
