import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { acceptGuidelines } from '../../../stores/community/memberAccess';
import { useContentStore } from '../../../stores/contentStore';
import { AccountIntroduction } from '../../account/AccountIntroduction';
import { Button } from '../../common/buttons/Button';
import { PageScroll } from '../../common/layout/PageScroll';
import { Subpage } from '../../common/layout/Subpage';
import { Text } from '../../common/text/Text';
import { Guidelines } from '../Guidelines';

export function GuidelinesAgreement(): ReactElement {
  const { t } = useTranslation('community');
  const hasGuidelines = useContentStore(({ provider }) => provider !== null);
  const { run, isRunning } = useAsyncAction('acceptGuidelines', acceptGuidelines);
  const acceptButton = <Button label={t('guidelines.accept')} loading={isRunning} onPress={run} />;

  return (
    <Subpage title={t('title')} footer={hasGuidelines && acceptButton}>
      <PageScroll>
        <AccountIntroduction>
          <Text variant="heading" headingLevel={2}>
            {t('guidelines.welcome')}
          </Text>
          <Text variant="small">{t('guidelines.introduction')}</Text>
        </AccountIntroduction>
        <Guidelines />
      </PageScroll>
    </Subpage>
  );
}
