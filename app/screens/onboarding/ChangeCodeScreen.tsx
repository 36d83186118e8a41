import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageScroll } from '../../components/common/layout/PageScroll';
import { Subpage } from '../../components/common/layout/Subpage';
import { Text } from '../../components/common/text/Text';
import { AccessCodeForm } from '../../components/onboarding/AccessCodeForm';
import { useSessionStore } from '../../stores/sessionStore';
import type { RootScreenProps } from '../../types/navigation/root';
import { showToast } from '../../utils/toast';

export function ChangeCodeScreen({ navigation }: RootScreenProps<'ChangeCode'>): ReactElement {
  const { t } = useTranslation('onboarding');
  const code = useSessionStore((session) => session.code);

  function handleJoined(): void {
    showToast(t('changeCode.done'));
    // A code that calls for another course has closed this screen already.
    if (navigation.isFocused()) {
      navigation.popToTop();
    }
  }

  return (
    <Subpage title={t('changeCode.title')}>
      <PageScroll>
        <Text color="textMuted">{t('changeCode.message')}</Text>
        <AccessCodeForm
          submitLabel={t('changeCode.submit')}
          hint={code === null ? undefined : t('changeCode.current', { code })}
          onJoined={handleJoined}
        />
      </PageScroll>
    </Subpage>
  );
}
