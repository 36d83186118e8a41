import { getLocales } from 'expo-localization';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/common/banner/Banner';
import { ChipRow } from '../../../components/common/chips/ChipRow';
import { SelectChip } from '../../../components/common/chips/SelectChip';
import { PageScroll } from '../../../components/common/layout/PageScroll';
import { Subpage } from '../../../components/common/layout/Subpage';
import { LinkRow } from '../../../components/common/rows/LinkRow';
import { RowGroup } from '../../../components/common/rows/RowGroup';
import { Text } from '../../../components/common/text/Text';
import { ActionPlanLink } from '../../../components/help/ActionPlanLink';
import { ProviderLines } from '../../../components/help/ProviderLines';
import { RegionalLines } from '../../../components/help/RegionalLines';
import {
  HELP_REGIONS,
  HELPLINE_DIRECTORY_URL,
  type HelpRegion,
} from '../../../constants/crisisLines';

const REGION_CHOICES = [...HELP_REGIONS, 'elsewhere'] as const;

function getPhoneRegion(): HelpRegion | 'elsewhere' {
  const { regionCode } = getLocales()[0];
  return HELP_REGIONS.find((region) => region === regionCode) ?? 'elsewhere';
}

export function HelpScreen(): ReactElement {
  const { t } = useTranslation(['help', 'common']);
  // The phone's region is a setting and not a location, so the person can correct it.
  const [region, setRegion] = useState(getPhoneRegion);

  return (
    <Subpage title={t('common:needHelp')}>
      <PageScroll>
        <Text>
          <Text variant="bodyStrong">{t('introduction')}</Text> {t('notEmergency')}
        </Text>
        <ChipRow label={t('region')}>
          <SelectChip
            label={t('region')}
            options={REGION_CHOICES.map((value) => ({ value, label: t(`regions.${value}`) }))}
            value={region}
            onChange={setRegion}
          />
        </ChipRow>
        {region === 'elsewhere' ? (
          <Banner tone="accent" icon="call" message={t('inDangerElsewhere')} />
        ) : (
          <RegionalLines region={region} />
        )}
        <RowGroup>
          <LinkRow
            icon="earth"
            label={t('directory')}
            description={t('directoryDescription')}
            url={HELPLINE_DIRECTORY_URL}
          />
        </RowGroup>
        <ActionPlanLink />
        <ProviderLines />
      </PageScroll>
    </Subpage>
  );
}
