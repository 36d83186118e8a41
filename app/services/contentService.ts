import type { Provider } from '@stillpond/contract/records/provider';
import {
  type ContentItem,
  type ContentListName,
  contentRoutes,
} from '@stillpond/contract/routes/content';
import { providerRoutes } from '@stillpond/contract/routes/provider';

import { getServices } from './appServices';

export async function fetchContentList<Name extends ContentListName>(
  name: Name,
): Promise<ContentItem<Name>[]> {
  const route: (typeof contentRoutes)[ContentListName] = contentRoutes[name];
  const { items } = await getServices().api.request(route);
  return items;
}

export function fetchProvider(): Promise<Provider> {
  return getServices().api.request(providerRoutes.getProvider, {}, { token: null });
}
