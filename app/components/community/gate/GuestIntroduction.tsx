import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { CompanionVignette } from '../../art/CompanionVignette';
import { Button } from '../../common/buttons/Button';
import { TextLink } from '../../common/buttons/TextLink';
import { PageScroll } from '../../common/layout/PageScroll';
import { Subpage } from '../../common/layout/Subpage';
import { ListRow } from '../../common/rows/ListRow';
import { RowGroup } from '../../common/rows/RowGroup';
import { Text } from '../../common/text/Text';
import { HelpLink } from '../HelpLink';

const TOPICS = [
  { name: 'name', icon: 'person' },
  { name: 'journal', icon: 'lock-closed' },
  { name: 'safety', icon: 'shield-checkmark' },
] as const;

export function GuestIntroduction(): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();

  const footer = (
    <View>
      <Button label={t('guest.register')} onPress={() => navigation.navigate('Register')} />
      <TextLink
        label={t('guest.signIn')}
        align="center"
        onPress={() => navigation.navigate('SignIn')}
      />
    </View>
  );

  return (
    <Subpage title={t('title')} footer={footer}>
      <PageScroll>
        <View style={styles.introduction}>
          <CompanionVignette icon="chatbubbles" />
          <Text variant="title" headingLevel={2} align="center">
            {t('guest.title')}
          </Text>
          <Text color="textMuted" align="center">
            {t('guest.message')}
          </Text>
        </View>
        <RowGroup>
          {TOPICS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              label={t(`guest.${name}Title`)}
              description={t(`guest.${name}Message`)}
            />
          ))}
        </RowGroup>
        <HelpLink align="center" />
      </PageScroll>
    </Subpage>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.xs },
});
