import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../../../contexts/ThemeContext';
import type { AsyncAction } from '../../../../hooks/useAsyncAction';
import { ListRow } from '../../../common/rows/ListRow';
import type { RowContentProps } from '../../../common/rows/RowContent';

interface TransferRowProps extends RowContentProps {
  action: AsyncAction;
}

/** A row that shows a spinner while its export or import runs. */
export function TransferRow({ action, ...rowProps }: TransferRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const spinner = <ActivityIndicator aria-label={t('states.loading')} color={colors.accentText} />;

  return (
    <ListRow
      {...rowProps}
      trailing={action.isRunning && spinner}
      trailingIcon={action.isRunning ? null : undefined}
      onPress={action.run}
    />
  );
}
