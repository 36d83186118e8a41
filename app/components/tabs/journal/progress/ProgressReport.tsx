import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettingsStore } from '../../../../stores/settingsStore';
import { findWeekToReview, type RunProgress } from '../../../../utils/journal/progress';
import { Banner } from '../../../common/banner/Banner';
import { ReviewPrompt } from '../reviews/ReviewPrompt';
import { MoodChart } from './MoodChart';
import { RecentPractice } from './RecentPractice';
import { Totals } from './Totals';
import { WeeklyMinutes } from './WeeklyMinutes';

export const ProgressReport = memo(function ProgressReport({
  progress,
}: {
  progress: RunProgress;
}): ReactElement {
  const { t } = useTranslation('journal');
  const hideNumbers = useSettingsStore((settings) => settings.hideNumbers);
  const weekToReview = progress.isCurrent ? findWeekToReview(progress.weeks) : undefined;

  return (
    <>
      {hideNumbers ? (
        <Banner icon="eye-off" message={t('progress.numbersHidden')} />
      ) : (
        <Totals progress={progress} />
      )}
      {!hideNumbers && <WeeklyMinutes progress={progress} />}
      {weekToReview && <ReviewPrompt week={weekToReview} tone="accent" />}
      {!hideNumbers && <MoodChart progress={progress} />}
      <RecentPractice sessions={progress.sessions} />
    </>
  );
});
