import { type BottomTabBarProps, TabBarLayoutCallbackContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import type { IconName } from '../common/icon/Icon';
import { TabBarItem } from './TabBarItem';

interface TabBarProps extends BottomTabBarProps {
  /** Keyed by route name. A tab's label is its `title` option, and `tabBarBadge` adds a dot. */
  icons: Record<string, IconName>;
  /** Sits above the tabs, and takes its height from the screen so that it covers no content. */
  accessory?: ReactNode;
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  icons,
  accessory,
}: TabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const reportLayout = useContext(TabBarLayoutCallbackContext);

  // A tab's stack listens for `tabPress`, and returns to its first screen on a second press.
  function pressTab(route: { key: string; name: string }, isSelected: boolean): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View
      onLayout={({ nativeEvent }) => reportLayout?.(nativeEvent.layout)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {accessory}
      <View role="tablist" aria-label={t('tabs.label')} style={styles.tabs}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const isSelected = index === state.index;
          return (
            <TabBarItem
              key={route.key}
              label={options?.title ?? route.name}
              icon={icons[route.name] ?? 'ellipse'}
              selected={isSelected}
              hasBadge={Boolean(options?.tabBarBadge)}
              onPress={() => pressTab(route, isSelected)}
            />
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    bar: { backgroundColor: colors.page },
    tabs: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.hairline },
  }),
);
