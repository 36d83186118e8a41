import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EASE_LEVELS, getEaseLabel } from '../../../../utils/journal/reviews';
import { FieldFrame } from '../../../common/fields/FieldFrame';
import { ScalePicker } from '../../../common/fields/ScalePicker';
import { Text } from '../../../common/text/Text';

interface EaseFieldProps {
  value: number | null;
  error: string | undefined;
  onChange: (ease: number) => void;
}

function renderEaseNumber(ease: number, isSelected: boolean): ReactElement {
  return (
    <Text variant="title" color={isSelected ? 'onInverse' : 'text'}>
      {ease}
    </Text>
  );
}

export function EaseField({ error, ...pickerProps }: EaseFieldProps): ReactElement {
  const { t } = useTranslation('journal');
  const options = EASE_LEVELS.map((ease) => {
    const label = getEaseLabel(ease);
    return { value: ease, label, spokenLabel: t('reviews.easeOption', { label, ease }) };
  });

  return (
    <FieldFrame label={t('reviews.ease')} error={error}>
      <ScalePicker
        label={t('reviews.ease')}
        options={options}
        renderSymbol={renderEaseNumber}
        {...pickerProps}
      />
    </FieldFrame>
  );
}
