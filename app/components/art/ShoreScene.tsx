import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { scenePalettes } from '../../constants/artColors';
import { spacing } from '../../constants/spacing';
import { useScenePhase } from '../../hooks/useScenePhase';
import { Text } from '../common/text/Text';
import { Drawing } from './Drawing';
import { Lily } from './shapes/Lily';
import { Stroke } from './shapes/Stroke';
import { Shore } from './Shore';
import { Sky } from './Sky';

/** A short view of the pond, as the header of a page. */
export function ShoreScene({ title }: { title: string }): ReactElement {
  const phase = useScenePhase();
  const palette = scenePalettes[phase];

  return (
    <Sky phase={phase}>
      <Text variant="display" headingLevel={1} style={styles.title}>
        {title}
      </Text>
      <Shore palette={palette} />
      <Drawing viewBox="0 0 375 68" style={[styles.water, { backgroundColor: palette.water }]}>
        <Stroke d="M30 16h44M52 30h26M290 24h40" color={palette.ripple} />
        <Lily padColor={palette.tree} transform="translate(220 28) scale(0.9)" />
      </Drawing>
    </Sky>
  );
}

const styles = StyleSheet.create({
  // Overlaps the empty sky at the top of the shore.
  title: { marginBottom: -56, paddingHorizontal: spacing.page, paddingTop: spacing.md },
  water: { width: '100%', aspectRatio: 375 / 68 },
});
