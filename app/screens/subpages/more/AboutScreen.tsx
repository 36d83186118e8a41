import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CompanionVignette } from '../../../components/art/CompanionVignette';
import { Banner } from '../../../components/common/banner/Banner';
import { PageScroll } from '../../../components/common/layout/PageScroll';
import { Subpage } from '../../../components/common/layout/Subpage';
import { ListRow } from '../../../components/common/rows/ListRow';
import { RowGroup } from '../../../components/common/rows/RowGroup';
import { Text } from '../../../components/common/text/Text';
import { ProviderDetails } from '../../../components/tabs/more/ProviderDetails';
import { spacing } from '../../../constants/spacing';
import { useContentStore } from '../../../stores/contentStore';
import type { MoreScreenProps } from '../../../types/navigation/moreStack';

const DOCUMENTS = [
  { field: 'privacyMarkdown', icon: 'shield-checkmark' },
  { field: 'guidelinesMarkdown', icon: 'people' },
] as const;

export function AboutScreen({ navigation }: MoreScreenProps<'About'>): ReactElement {
  const { t } = useTranslation(['more', 'common']);
  const provider = useContentStore((state) => state.provider);
  const hasSyntheticVoice = useContentStore(({ tracks }) =>
    tracks.some((track) => track.syntheticVoice),
  );
  const documents = DOCUMENTS.filter(({ field }) => provider?.[field]);
  const version = Constants.expoConfig?.version;

  return (
    <Subpage title={t('about.title')}>
      <PageScroll>
        <View style={styles.introduction}>
          <CompanionVignette />
          <Text variant="display">{t('common:appName')}</Text>
          <Text color="textMuted" align="center">
            {t('about.summary')}
          </Text>
        </View>
        {provider && <ProviderDetails provider={provider} />}
        {documents.length > 0 && (
          <RowGroup>
            {documents.map(({ field, icon }) => (
              <ListRow
                key={field}
                icon={icon}
                label={t(`about.documents.${field}`)}
                onPress={() => navigation.navigate('ProviderDocument', { field })}
              />
            ))}
          </RowGroup>
        )}
        {hasSyntheticVoice && (
          <Banner icon="mic" title={t('about.voiceTitle')} message={t('about.voiceMessage')} />
        )}
        {version !== undefined && (
          <Text variant="small" color="textMuted" align="center">
            {t('about.version', { version })}
          </Text>
        )}
      </PageScroll>
    </Subpage>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.xs },
});
