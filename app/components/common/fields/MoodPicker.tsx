import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Mood, MOODS } from '../../../constants/moods';
import { Companion } from '../../art/Companion';
import { ScalePicker } from './ScalePicker';

interface MoodPickerProps {
  /** The group's name for screen readers. */
  label: string;
  value: number | null;
  /** Also called for the selected mood, so that the caller can clear it. */
  onChange: (mood: Mood) => void;
}

function renderMoodFace(mood: Mood): ReactElement {
  return <Companion size={44} mood={mood} />;
}

export function MoodPicker(props: MoodPickerProps): ReactElement {
  const { t } = useTranslation();
  const options = MOODS.map((mood) => {
    const label = t(`moods.${mood}`);
    return { value: mood, label, spokenLabel: t('moodOption', { label, mood }) };
  });

  return <ScalePicker options={options} renderSymbol={renderMoodFace} {...props} />;
}
