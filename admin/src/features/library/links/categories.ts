import { RESOURCE_CATEGORIES } from '@stillpond/contract/records/content';
import type { AdminResourceLink } from '@stillpond/contract/routes/admin/resourceLinks';
import { uniq } from 'es-toolkit';

import { useAllRecords } from '../../../api/useAllRecords';
import type { Choice } from '../../../components/choices';

const CATEGORY_NAMES: Record<(typeof RESOURCE_CATEGORIES)[number], string> = {
  social: 'On social networks',
  community: 'Communities',
  website: 'Websites',
  app: 'Apps',
  other: 'More to explore',
};

export function getCategoryName(category: string): string {
  const builtInCategory = RESOURCE_CATEGORIES.find((candidate) => candidate === category);
  return builtInCategory ? CATEGORY_NAMES[builtInCategory] : category;
}

/** The built-in categories, followed by those that staff have added. */
export function useCategoryChoices(): Choice[] {
  const { data: links = [] } = useAllRecords<AdminResourceLink>('resources', 'category');
  const categories = uniq([...RESOURCE_CATEGORIES, ...links.map(({ category }) => category)]);
  return categories.map((category) => ({ id: category, name: getCategoryName(category) }));
}
