import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/spacing';
import type { Section } from '../../../utils/sections';
import { SectionHeading } from '../text/SectionHeading';
import { PageList } from './PageList';
import type { RefreshProps } from './useRefreshControl';

type Row<Item> = { type: 'heading'; key: string } | { type: 'item'; key: string; item: Item };

interface PageSectionListProps<Item> extends RefreshProps {
  sections: readonly Section<Item>[];
  renderItem: (item: Item, rowIndex: number) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  renderHeadingAction?: (title: string) => ReactNode;
}

function flattenSections<Item extends { id: string }>(
  sections: readonly Section<Item>[],
): Row<Item>[] {
  return sections.flatMap(({ title, items }): Row<Item>[] => [
    { type: 'heading', key: title },
    ...items.map((item): Row<Item> => ({ type: 'item', key: item.id, item })),
  ]);
}

/** A `PageList` with a heading above each section. */
export function PageSectionList<Item extends { id: string }>({
  sections,
  renderItem,
  emptyState,
  header,
  footer,
  renderHeadingAction,
  ...refreshProps
}: PageSectionListProps<Item>): ReactElement {
  const rows = useMemo(() => flattenSections(sections), [sections]);

  return (
    <PageList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item: row, index }) =>
        row.type === 'item' ? (
          renderItem(row.item, index)
        ) : (
          <View style={index > 0 && styles.laterHeading}>
            <SectionHeading title={row.key} trailing={renderHeadingAction?.(row.key)} />
          </View>
        )
      }
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  laterHeading: { paddingTop: spacing.sm },
});
