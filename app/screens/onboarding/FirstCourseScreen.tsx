import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '../../components/account/SubmitButton';
import { PageScroll } from '../../components/common/layout/PageScroll';
import { TabPage } from '../../components/common/layout/TabPage';
import { Text } from '../../components/common/text/Text';
import { CourseFields } from '../../components/onboarding/CourseFields';
import { WelcomeLinks } from '../../components/onboarding/WelcomeLinks';
import { useCourseForm } from '../../hooks/useCourseForm';

/** Follows Welcome when the code unlocks several courses. Saving a choice opens Home. */
export function FirstCourseScreen(): ReactElement {
  const { t } = useTranslation('onboarding');
  const form = useCourseForm();

  return (
    <TabPage title={t('picker.firstTitle')}>
      <PageScroll>
        <Text color="textMuted">{t('picker.firstMessage')}</Text>
        <CourseFields form={form} />
        <SubmitButton label={t('begin')} submission={form.submission} />
        <WelcomeLinks />
      </PageScroll>
    </TabPage>
  );
}
