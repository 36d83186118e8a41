import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useContentStore } from '../../stores/contentStore';
import { SectionHeading } from '../common/text/SectionHeading';
import { CrisisLineCard } from './CrisisLineCard';

export function ProviderLines(): ReactElement | null {
  const { t } = useTranslation('help');
  const provider = useContentStore((state) => state.provider);

  if (!provider || provider.crisisLines.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('providerTitle', { name: provider.name })} />
      {provider.crisisLines.map((line, index) => (
        <CrisisLineCard key={index} {...line} />
      ))}
    </>
  );
}
