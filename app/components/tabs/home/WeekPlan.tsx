import { useNavigation } from '@react-navigation/native';
import type { Course } from '@stillpond/contract/records/course';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStartPractice } from '../../../hooks/practice/useStartPractice';
import { useContentStore } from '../../../stores/contentStore';
import { listPlannedPractices, type PlannedPractice } from '../../../utils/weekPlan';
import { ListRow } from '../../common/rows/ListRow';
import { RowGroup } from '../../common/rows/RowGroup';
import { SectionHeading } from '../../common/text/SectionHeading';

export function WeekPlan({ course, week }: { course: Course; week: number }): ReactElement | null {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const startPractice = useStartPractice();
  const tracks = useContentStore((content) => content.tracks);
  const { assignments = [], worksheet } = course.plan[week - 1] ?? {};
  const plannedPractices = listPlannedPractices(assignments, tracks);

  function describePlan({ days, lengthText, shorter }: PlannedPractice): string {
    const summary = `${t(`week.days.${days}`)} · ${lengthText}`;
    return shorter
      ? `${summary}\n${t('today.shorter', { title: shorter.title, length: shorter.lengthText })}`
      : summary;
  }

  if (plannedPractices.length === 0 && !worksheet) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('week.plan')} />
      <RowGroup>
        {plannedPractices.map((planned, index) => (
          <ListRow
            key={index}
            label={planned.title}
            description={describePlan(planned)}
            trailingIcon="play"
            onPress={() => startPractice(planned.practice)}
          />
        ))}
        {worksheet && (
          <ListRow
            label={worksheet.title}
            description={t('week.worksheet')}
            trailingIcon="pencil"
            onPress={() =>
              navigation.navigate('NoteEditor', { worksheet: { courseId: course.id, week } })
            }
          />
        )}
      </RowGroup>
    </>
  );
}
