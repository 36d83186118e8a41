import Sheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius } from '../../../constants/radius';
import { spacing } from '../../../constants/spacing';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';
import { ConfirmDialogHost } from './ConfirmDialogHost';
import { Overlay } from './Overlay';
import { ToastHost } from './ToastHost';

interface BottomSheetProps {
  title: string;
  visible: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Replaces the library's handle, which announces itself as a slider. */
function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

/** As tall as its content, which scrolls once the sheet fills the screen. */
export function BottomSheet({ title, visible, onClose, children }: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Overlay label={title} visible={visible} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.area}>
        {/* On Android a modal is a window of its own, outside the app's gesture root. */}
        <GestureHandlerRootView style={styles.area}>
          <Sheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            onClose={onClose}
            topInset={insets.top + spacing.xl}
            handleComponent={SheetHandle}
            backgroundComponent={null}
            style={styles.sheet}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom: insets.bottom + spacing.page }]}>
                <View style={styles.header}>
                  <Text variant="title" headingLevel={2} style={styles.title}>
                    {title}
                  </Text>
                  <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </Sheet>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
      <ConfirmDialogHost paused={!visible} />
      {visible && <ToastHost />}
    </Overlay>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    area: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: 480, pointerEvents: 'box-none' },
    sheet: {
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.page,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginVertical: spacing.sm,
      borderRadius: radius.pill,
      backgroundColor: colors.hairline,
    },
    content: { gap: spacing.md, paddingHorizontal: spacing.page },
    header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
    title: { flex: 1 },
  }),
);
