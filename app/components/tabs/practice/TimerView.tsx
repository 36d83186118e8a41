import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@stillpond/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { beginPractice } from '../../../stores/playback/activePractice';
import { updateTimer, useTimerStore } from '../../../stores/timerStore';
import { formatDuration } from '../../../utils/durationFormat';
import { Companion } from '../../art/Companion';
import { Button } from '../../common/buttons/Button';
import { Card } from '../../common/card/Card';
import { ChipGroup } from '../../common/chips/ChipGroup';
import { FieldFrame } from '../../common/fields/FieldFrame';
import { NumberStepper } from '../../common/fields/NumberStepper';
import { PageScroll } from '../../common/layout/PageScroll';
import { Text } from '../../common/text/Text';
import { PracticeLinks } from './PracticeLinks';

const PRESET_MINUTES = [3, 5, 10, 15, 20, 30, 45, 60];
const INTERVAL_MINUTES = [1, 5, 10];

function formatMinutes(minutes: number): string {
  return formatDuration(minutes * 60);
}

function createOption(minutes: number): { value: number; label: string } {
  return { value: minutes, label: formatMinutes(minutes) };
}

export function TimerView(): ReactElement {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();
  const timer = useTimerStore();
  const intervalOptions = [
    { value: null, label: t('timer.noInterval') },
    ...INTERVAL_MINUTES.filter((minutes) => minutes < timer.minutes).map(createOption),
  ];

  function beginTimer(): void {
    beginPractice(timer);
    navigation.navigate('Player');
  }

  return (
    <PageScroll>
      <Card tone="accent" style={styles.introduction}>
        <Companion size={64} />
        <View style={styles.introductionText}>
          <Text variant="heading" headingLevel={2}>
            {t('timer.title')}
          </Text>
          <Text variant="small" color="textMuted">
            {t('timer.message')}
          </Text>
        </View>
      </Card>
      <View style={styles.length}>
        <NumberStepper
          label={t('timer.length')}
          value={timer.minutes}
          min={1}
          max={LIMITS.timerMinutes}
          formatValue={formatMinutes}
          onChange={(minutes) => updateTimer({ minutes })}
        />
        <ChipGroup
          label={t('timer.presets')}
          options={PRESET_MINUTES.map(createOption)}
          value={timer.minutes}
          onChange={(minutes) => updateTimer({ minutes })}
        />
      </View>
      <FieldFrame label={t('timer.interval')}>
        <ChipGroup
          label={t('timer.interval')}
          options={intervalOptions}
          value={timer.intervalMinutes}
          onChange={(intervalMinutes) => updateTimer({ intervalMinutes })}
        />
      </FieldFrame>
      <Button icon="play" label={t('timer.begin')} onPress={beginTimer} />
      <PracticeLinks />
    </PageScroll>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  introductionText: { flex: 1 },
  length: { gap: spacing.xs },
});
