import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useResumablePractice } from '../../../hooks/practice/useResumablePractice';
import { useStartPractice } from '../../../hooks/practice/useStartPractice';
import { useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { useContentStore } from '../../../stores/contentStore';
import { practiceSessionStore } from '../../../stores/recordStores';
import type { CurrentCourse } from '../../../utils/currentCourse';
import { isSamePractice } from '../../../utils/practice/playable';
import { isPractisedOn, listTodaysPractices, type PlannedPractice } from '../../../utils/weekPlan';
import { TextLink } from '../../common/buttons/TextLink';
import { PracticeCard } from './PracticeCard';

interface PlannedPracticeCardProps {
  planned: PlannedPractice;
  isMain: boolean;
  /** Set when this is the unfinished practice. */
  continueText: string | undefined;
}

function PlannedPracticeCard({
  planned,
  isMain,
  continueText,
}: PlannedPracticeCardProps): ReactElement {
  const { t } = useTranslation('home');
  const startPractice = useStartPractice();
  const today = useToday();
  const { records: sessions } = useRecords(practiceSessionStore);
  const { practice, title, lengthText, shorter } = planned;
  const isPractised = continueText === undefined && isPractisedOn(today, planned, sessions);

  return (
    <PracticeCard
      title={title}
      detail={continueText ?? (isPractised ? t('today.practised') : lengthText)}
      isMain={isMain}
      isPractised={isPractised}
      onPress={() => startPractice(practice)}
    >
      {continueText !== undefined && (
        <TextLink
          label={t('today.restart')}
          onPress={() => startPractice(practice, { fromStart: true })}
        />
      )}
      {shorter && (
        <TextLink
          label={t('today.shorter', { title: shorter.title, length: shorter.lengthText })}
          onPress={() => startPractice(shorter.practice)}
        />
      )}
    </PracticeCard>
  );
}

interface TodayPracticesProps {
  current: CurrentCourse;
  /** Drawn under the first card, where it is seen without scrolling. */
  belowMainPractice: ReactNode;
}

/** The day's assignments, followed by the unfinished practice if it is not one of them. */
export function TodayPractices({ current, belowMainPractice }: TodayPracticesProps): ReactElement {
  const { t } = useTranslation('home');
  const startPractice = useStartPractice();
  const resumable = useResumablePractice();
  const tracks = useContentStore((content) => content.tracks);

  const plannedPractices = listTodaysPractices(current, tracks);
  const continueText = t('today.continue', { minutes: resumable?.remainingMinutes ?? 0 });
  const resumableIndex = plannedPractices.findIndex(
    ({ practice }) => resumable && isSamePractice(practice, resumable.practice),
  );
  const [mainCard, ...otherCards] = plannedPractices.map((planned, index) => (
    <PlannedPracticeCard
      key={index}
      planned={planned}
      isMain={index === 0}
      continueText={index === resumableIndex ? continueText : undefined}
    />
  ));

  return (
    <>
      {mainCard}
      {belowMainPractice}
      {otherCards}
      {resumable && resumableIndex === -1 && (
        <PracticeCard
          title={resumable.title}
          detail={continueText}
          onPress={() => startPractice(resumable.practice)}
        />
      )}
    </>
  );
}
