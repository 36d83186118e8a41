import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectChip } from '../../components/common/chips/SelectChip';
import { TabPage } from '../../components/common/layout/TabPage';
import { UnderlineTabs } from '../../components/common/tabs/UnderlineTabs';
import { ContentGate } from '../../components/content/ContentGate';
import { MeditationList } from '../../components/tabs/practice/MeditationList';
import { TalkList } from '../../components/tabs/practice/TalkList';
import { TimerView } from '../../components/tabs/practice/TimerView';
import { useCurrentCourse } from '../../hooks/useCurrentCourse';
import { useContentStore } from '../../stores/contentStore';

const VIEWS = ['meditations', 'talks', 'timer'] as const;

function PracticeViews({ ownCourseId }: { ownCourseId: string | undefined }): ReactElement {
  const { t } = useTranslation('practice');
  const courses = useContentStore((state) => state.courses);
  const [view, setView] = useState<(typeof VIEWS)[number]>('meditations');
  // A filter only: looking at another course leaves the person's own unchanged.
  const [courseId, setCourseId] = useState(ownCourseId);
  const course = courses.find(({ id }) => id === courseId) ?? courses[0];
  const TrackList = view === 'talks' ? TalkList : MeditationList;

  const courseFilter = course && view !== 'timer' && (
    <SelectChip
      label={t('course')}
      options={courses.map(({ id, name }) => ({ value: id, label: name }))}
      value={course.id}
      onChange={setCourseId}
    />
  );

  return (
    <TabPage title={t('title')} action={courseFilter}>
      <UnderlineTabs
        label={t('views.label')}
        options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'timer' ? (
        <TimerView />
      ) : (
        <ContentGate list="tracks">
          {(refreshProps) => <TrackList course={course} {...refreshProps} />}
        </ContentGate>
      )}
    </TabPage>
  );
}

export function PracticeTab(): ReactElement {
  const ownCourseId = useCurrentCourse()?.course.id;
  // The key resets the filters when the person changes course.
  return <PracticeViews key={ownCourseId} ownCourseId={ownCourseId} />;
}
