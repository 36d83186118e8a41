import { getDisplayMinutes } from '@stillpond/contract/rules/listening';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius } from '../../../constants/radius';
import { spacing } from '../../../constants/spacing';
import { useTheme } from '../../../contexts/ThemeContext';
import { useSettingsStore } from '../../../stores/settingsStore';
import { Companion } from '../../art/Companion';
import { ScenePage } from '../../common/layout/ScenePage';
import { Text } from '../../common/text/Text';

/** Below this window height, a full-size companion would push the buttons off the screen. */
const TALL_WINDOW_HEIGHT = 700;

function useFinishTitle(listenedSec: number | undefined): string {
  const { t } = useTranslation('practice');
  const hideNumbers = useSettingsStore((settings) => settings.hideNumbers);
  if (hideNumbers || listenedSec === undefined) {
    return t('finish.titleWithoutNumbers');
  }
  const count = getDisplayMinutes(listenedSec);
  const amounts: Partial<Record<number, string>> = t('finish.amounts', { returnObjects: true });
  return t('finish.title', { count, amount: amounts[count] ?? String(count) });
}

interface FinishPageProps {
  /** Undefined while the session is being read. */
  listenedSec: number | undefined;
  children: ReactNode;
}

export function FinishPage({ listenedSec, children }: FinishPageProps): ReactElement {
  const { t } = useTranslation('practice');
  const { colors, isDark } = useTheme();
  const title = useFinishTitle(listenedSec);
  const paddingTop = useSafeAreaInsets().top + spacing.xl;
  const isTallWindow = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  const sceneColor = isDark ? 'sunken' : 'accentSoft';

  const scene = (
    <View style={[styles.scene, { paddingTop, backgroundColor: colors[sceneColor] }]}>
      <Companion size={isTallWindow ? 176 : 100} />
      <Text variant="display" headingLevel={1} align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {t('finish.message')}
      </Text>
    </View>
  );

  return (
    <ScenePage scene={scene} sceneColor={sceneColor}>
      {children}
    </ScenePage>
  );
}

const styles = StyleSheet.create({
  scene: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingBottom: radius.sheet + spacing.xl,
  },
  title: { marginTop: spacing.sm },
});
