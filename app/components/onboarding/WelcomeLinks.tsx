import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/spacing';
import { useSessionStore } from '../../stores/sessionStore';
import { TextLink } from '../common/buttons/TextLink';

/** What stays in reach without a valid code. */
export function WelcomeLinks(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const navigation = useNavigation();
  const isRevoked = useSessionStore((session) => session.access === 'revoked');
  const isMember = useSessionStore((session) => session.member !== null);

  return (
    <View style={styles.links}>
      {isRevoked && (
        <TextLink label={t('welcome.notes')} onPress={() => navigation.navigate('Notes')} />
      )}
      {isMember ? (
        <TextLink label={t('welcome.account')} onPress={() => navigation.navigate('Account')} />
      ) : (
        <TextLink label={t('welcome.signIn')} onPress={() => navigation.navigate('SignIn')} />
      )}
      <TextLink label={t('common:needHelp')} onPress={() => navigation.navigate('Help')} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
});
