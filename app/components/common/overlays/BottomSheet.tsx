import Sheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius } from '../../../constants/radius';
import { spacing } from '../../../constants/spacing';
import { MAX_HEADER_FONT_SCALE } from '../../../constants/typography';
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
        <View style={styles.area}>
          <Sheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            // Over-drag pads the sheet below the screen, and a keyboard's focus scrolls into that.
            enableOverDrag={false}
            overDragResistanceFactor={0}
            onClose={onClose}
            topInset={insets.top + spacing.xl}
            handleComponent={SheetHandle}
            backgroundComponent={null}
            style={styles.sheet}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={[0]}>
              <View>
                <View style={styles.header}>
                  <Text
                    variant="title"
                    headingLevel={2}
                    maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                    style={styles.title}
                  >
                    {title}
                  </Text>
                  <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
                </View>
              </View>
              <View style={[styles.content, { paddingBottom: insets.bottom + spacing.page }]}>
                {children}
              </View>
            </BottomSheetScrollView>
          </Sheet>
        </View>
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
    // On an inner view, because a sticky child's own style moves to its wrapper.
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.page,
      paddingRight: spacing.md,
      paddingBottom: spacing.sm,
      backgroundColor: colors.page,
    },
    title: { flex: 1 },
  }),
);
