import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { estimateReadingMinutes } from '../../../utils/articles';
import { IconLabel } from '../../common/text/IconLabel';

export function ReadingTime({ markdown }: { markdown: string }): ReactElement {
  const { t } = useTranslation('learn');
  const minutes = useMemo(() => estimateReadingMinutes(markdown), [markdown]);
  return <IconLabel icon="time" label={t('readingTime', { minutes })} />;
}
