import { SHARE_BATCH_SIZE } from '@stillpond/contract/routes/reviews';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../../constants/spacing';
import { useShareState } from '../../../../hooks/journal/useShareState';
import { Banner } from '../../../common/banner/Banner';
import { Card } from '../../../common/card/Card';
import { SwitchRow } from '../../../common/rows/SwitchRow';
import { Text } from '../../../common/text/Text';

interface ShareFieldProps {
  reviewId: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function ShareField({ reviewId, ...switchProps }: ShareFieldProps): ReactElement {
  const { t } = useTranslation('journal');
  const shareState = useShareState(reviewId);

  if (shareState === 'counted') {
    return <Banner icon="people" message={t('sharing.countedExplanation')} />;
  }
  return (
    <Card style={styles.card}>
      <SwitchRow
        label={t('sharing.label')}
        description={t('sharing.description')}
        {...switchProps}
      />
      <Text variant="caption" color="textMuted">
        {t('sharing.explanation', { size: SHARE_BATCH_SIZE })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
});
