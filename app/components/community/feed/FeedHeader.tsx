import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/spacing';
import type { RemoteData } from '../../../hooks/community/useRemoteData';
import { useSessionStore } from '../../../stores/sessionStore';
import { TextLink } from '../../common/buttons/TextLink';
import { Text } from '../../common/text/Text';
import { HelpLink } from '../HelpLink';
import { StaleDataBanner } from '../StaleDataBanner';

export function FeedHeader({ remoteData }: { remoteData: RemoteData }): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const name = useSessionStore(({ member }) => member?.displayName ?? '');

  return (
    <View style={styles.header}>
      <StaleDataBanner remoteData={remoteData} />
      <View>
        <Text variant="small" color="textMuted">
          {t('feed.appearsAs', { name })}
        </Text>
        <View style={styles.links}>
          <HelpLink />
          <TextLink
            label={t('guidelines.title')}
            onPress={() => navigation.navigate('Guidelines')}
          />
          <TextLink
            label={t('blocking.link')}
            aria-label={t('blocking.title')}
            onPress={() => navigation.navigate('BlockedMembers')}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
});
