import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '../../components/account/SubmitButton';
import { TextLink } from '../../components/common/buttons/TextLink';
import { PageScroll } from '../../components/common/layout/PageScroll';
import { Subpage } from '../../components/common/layout/Subpage';
import { Text } from '../../components/common/text/Text';
import { CourseFields } from '../../components/onboarding/CourseFields';
import { useCourseForm } from '../../hooks/useCourseForm';
import type { RootScreenProps } from '../../types/navigation/root';

export function CoursePickerScreen({
  navigation,
  route,
}: RootScreenProps<'CoursePicker'>): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const isRetake = route.params?.isRetake ?? false;
  const form = useCourseForm({ isRetake, onSaved: () => navigation.goBack() });

  return (
    <Subpage
      title={t(isRetake ? 'picker.retakeTitle' : 'picker.title')}
      footer={
        <SubmitButton
          label={isRetake ? t('begin') : t('common:actions.save')}
          submission={form.submission}
        />
      }
    >
      <PageScroll>
        {isRetake && <Text color="textMuted">{t('picker.retakeMessage')}</Text>}
        <CourseFields form={form} />
        <TextLink label={t('picker.otherCode')} onPress={() => navigation.navigate('ChangeCode')} />
      </PageScroll>
    </Subpage>
  );
}
