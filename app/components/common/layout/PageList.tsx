import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { type RefreshProps, useRefreshControl } from './useRefreshControl';

interface PageListProps<Item> extends Omit<FlashListProps<Item>, keyof RefreshProps>, RefreshProps {
  ref?: Ref<FlashListRef<Item>>;
}

function ItemGap(): ReactElement {
  return <View style={styles.gap} />;
}

/** A page's body as a recycling list, with the page's margins and a gap between items. */
export function PageList<Item>({
  onRefresh,
  refreshing,
  ...listProps
}: PageListProps<Item>): ReactElement {
  const paddingBottom = useBottomInset() + spacing.xl;

  return (
    <FlashList
      tabIndex={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      // By default, an item that is added at the top would appear above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl({ onRefresh, refreshing })}
      ItemSeparatorComponent={ItemGap}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page, paddingTop: spacing.md },
  gap: { height: spacing.md },
});
