import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type HelpRegion, REGIONAL_HELP } from '../../constants/crisisLines';
import { Banner } from '../common/banner/Banner';
import { CrisisLineCard } from './CrisisLineCard';

export function RegionalLines({ region }: { region: HelpRegion }): ReactElement {
  const { t } = useTranslation('help');
  const { emergencyPhone, lines, textLine } = REGIONAL_HELP[region];

  return (
    <>
      <CrisisLineCard
        name={t('emergency')}
        phone={emergencyPhone}
        note={t('inDanger')}
        variant="danger"
      />
      {lines.map(({ name, phone, textNumber }) => (
        <CrisisLineCard
          key={name}
          name={name}
          phone={phone}
          note={textNumber ? t('alwaysOpenWithText', { textNumber }) : t('alwaysOpen')}
        />
      ))}
      {textLine && <Banner icon="chatbubble-ellipses" message={t('textKeyword', textLine)} />}
    </>
  );
}
