import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PondScene } from '../../components/art/PondScene';
import { ScenePage } from '../../components/common/layout/ScenePage';
import { Text } from '../../components/common/text/Text';
import { AccessCodeForm } from '../../components/onboarding/AccessCodeForm';
import { WelcomeLinks } from '../../components/onboarding/WelcomeLinks';
import { spacing } from '../../constants/spacing';
import { useSessionStore } from '../../stores/sessionStore';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const isRevoked = useSessionStore((session) => session.access === 'revoked');

  return (
    <ScenePage
      scene={
        <PondScene>
          <Text variant="display" headingLevel={1} style={styles.wordmark}>
            {t('common:appName')}
          </Text>
        </PondScene>
      }
    >
      <Text variant="title" headingLevel={2}>
        {t(isRevoked ? 'revoked.title' : 'welcome.title')}
      </Text>
      <Text color="textMuted">{t(isRevoked ? 'revoked.message' : 'welcome.message')}</Text>
      <AccessCodeForm submitLabel={t('begin')} />
      <WelcomeLinks />
    </ScenePage>
  );
}

const styles = StyleSheet.create({
  wordmark: {
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.page,
    fontSize: 48,
    lineHeight: 60,
  },
});
