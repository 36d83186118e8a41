import { type Resource, RESOURCE_CATEGORIES } from '@stillpond/contract/records/content';

import { i18n } from '../configs/i18n';
import { groupIntoSections, type Section } from './sections';

type KnownCategory = (typeof RESOURCE_CATEGORIES)[number];

function findKnownCategory({ category }: Resource): KnownCategory | undefined {
  return RESOURCE_CATEGORIES.find((known) => known === category.toLowerCase());
}

/** A provider's own categories come just before "other". */
function getCategoryRank(resource: Resource): number {
  const category = findKnownCategory(resource);
  return category === 'other'
    ? RESOURCE_CATEGORIES.length
    : RESOURCE_CATEGORIES.indexOf(category ?? 'other');
}

function getCategoryTitle(resource: Resource): string {
  const category = findKnownCategory(resource);
  return category ? i18n.t(`more:resources.categories.${category}`) : resource.category;
}

export function groupResources(resources: readonly Resource[]): Section<Resource>[] {
  const sorted = [...resources].sort(
    (first, second) => getCategoryRank(first) - getCategoryRank(second),
  );
  return groupIntoSections(sorted, getCategoryTitle);
}
