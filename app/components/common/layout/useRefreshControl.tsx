import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../../../contexts/ThemeContext';

export interface RefreshProps {
  /** Turns on pull to refresh. */
  onRefresh?: () => void;
  refreshing?: boolean;
}

export function useRefreshControl(
  { onRefresh, refreshing = false }: RefreshProps,
  topOffset = 0,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();

  return (
    onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={onRefresh}
        progressViewOffset={topOffset}
        tintColor={colors.accentText}
        colors={[colors.accentText]}
        progressBackgroundColor={colors.sunken}
      />
    )
  );
}
