import type { CrisisLine } from '@stillpond/contract/records/provider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/spacing';
import { openLink } from '../../services/linkService';
import { createPhoneLink } from '../../utils/links';
import { Button } from '../common/buttons/Button';
import type { ButtonVariant } from '../common/buttons/buttonVariants';
import { Card } from '../common/card/Card';
import { Text } from '../common/text/Text';

export function CrisisLineCard({
  name,
  phone,
  note,
  variant,
}: CrisisLine & { variant?: ButtonVariant }): ReactElement {
  const { t } = useTranslation('help');

  return (
    <Card>
      <Text variant="bodyStrong">{name}</Text>
      {note ? <Text color="textMuted">{note}</Text> : null}
      <Button
        icon="call"
        variant={variant}
        label={t('call', { phone })}
        aria-label={t('callLine', { phone, name })}
        onPress={() => openLink(createPhoneLink(phone))}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
});
