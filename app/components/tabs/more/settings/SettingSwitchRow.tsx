import type { ReactElement } from 'react';

import { runWithFailureToast } from '../../../../services/failureToast';
import { updateSettings, useSettingsStore } from '../../../../stores/settingsStore';
import type { RowContentProps } from '../../../common/rows/RowContent';
import { SwitchRow } from '../../../common/rows/SwitchRow';

interface SettingSwitchRowProps extends RowContentProps {
  name: 'hideNumbers' | 'crashReports';
}

export function SettingSwitchRow({ name, ...contentProps }: SettingSwitchRowProps): ReactElement {
  const isOn = useSettingsStore((settings) => settings[name]);

  return (
    <SwitchRow
      checked={isOn}
      onChange={(checked) =>
        runWithFailureToast(updateSettings({ [name]: checked }), 'updateSettings')
      }
      {...contentProps}
    />
  );
}
