import { type ReactElement, useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { radius } from '../../../constants/radius';
import { spacing } from '../../../constants/spacing';
import { createStylesHook } from '../../../hooks/createStylesHook';
import {
  registerConfirmHost,
  resolveConfirmation,
  useConfirmStore,
} from '../../../stores/confirmStore';
import { Button } from '../buttons/Button';
import { ButtonRow } from '../buttons/ButtonRow';
import { Text } from '../text/Text';
import { Overlay } from './Overlay';

/**
 * Shows the pending confirmation. iOS presents a modal only from the topmost one, so each sheet
 * has a host of its own. A `paused` host delays the dialog until its sheet has finished closing.
 */
export function ConfirmDialogHost({ paused = false }: { paused?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const hostId = useId();
  const options = useConfirmStore(({ hostIds, request }) =>
    hostIds.at(-1) === hostId ? request?.options : undefined,
  );

  useEffect(() => registerConfirmHost(hostId), [hostId]);

  if (!options || paused) {
    return null;
  }
  const dismissDialog = (): void => resolveConfirmation(false);
  // Not animated, because iOS cannot dismiss a sheet while a dialog above it is fading out.
  return (
    <Overlay label={options.title} visible animated={false} onClose={dismissDialog}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <Text variant="title" headingLevel={2} align="center">
          {options.title}
        </Text>
        {options.message ? (
          <Text color="textMuted" align="center" style={styles.message}>
            {options.message}
          </Text>
        ) : null}
        <ButtonRow>
          <Button
            variant="neutral"
            label={options.cancelLabel ?? t('actions.cancel')}
            onPress={dismissDialog}
          />
          <Button
            variant={options.destructive ? 'danger' : 'primary'}
            label={options.confirmLabel}
            onPress={() => resolveConfirmation(true)}
          />
        </ButtonRow>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    dialog: {
      flexGrow: 0,
      alignSelf: 'center',
      width: '88%',
      maxWidth: 340,
      maxHeight: '80%',
      borderRadius: radius.dialog,
      backgroundColor: colors.page,
    },
    content: { gap: spacing.lg, padding: spacing.page },
    message: { marginTop: -spacing.sm },
  }),
);
