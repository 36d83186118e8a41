import type { Provider } from '@stillpond/contract/records/provider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { createPhoneLink, getHostName } from '../../../utils/links';
import { LinkRow } from '../../common/rows/LinkRow';
import { ListRow } from '../../common/rows/ListRow';
import { RowGroup } from '../../common/rows/RowGroup';

export function ProviderDetails({ provider }: { provider: Provider }): ReactElement {
  const { t } = useTranslation('more', { keyPrefix: 'about' });
  const { name, contactEmail, contactPhone, websiteUrl } = provider;
  const storeUrl = Platform.OS === 'ios' ? provider.appStoreUrl : provider.playStoreUrl;

  return (
    <RowGroup title={t('provider')}>
      <ListRow icon="leaf" label={name} />
      {contactEmail !== null && (
        <LinkRow
          icon="mail"
          label={t('email')}
          description={contactEmail}
          url={`mailto:${contactEmail}`}
        />
      )}
      {contactPhone !== null && (
        <LinkRow
          icon="call"
          label={t('phone')}
          description={contactPhone}
          url={createPhoneLink(contactPhone)}
        />
      )}
      {websiteUrl !== null && (
        <LinkRow
          icon="globe"
          label={t('website')}
          description={getHostName(websiteUrl)}
          url={websiteUrl}
        />
      )}
      {storeUrl !== null && <LinkRow icon="storefront" label={t('store')} url={storeUrl} />}
    </RowGroup>
  );
}
