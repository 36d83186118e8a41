import { StyleSheet } from 'react-native';

import { radius } from '../../../constants/radius';
import { spacing } from '../../../constants/spacing';
import { typography } from '../../../constants/typography';
import { createStylesHook } from '../../../hooks/createStylesHook';

/** The keys are react-native-markdown-display's node types. */
export const useMarkdownStyles = createStylesHook(({ colors }) => {
  const headingMargins = { marginTop: spacing.md, marginBottom: spacing.sm };
  const minorHeading = { ...typography.reader, ...headingMargins, fontWeight: '700' } as const;
  const list = { marginBottom: spacing.md };
  const listMarker = { marginLeft: 0, color: colors.accentText, fontWeight: '700' } as const;
  const code = { borderWidth: 0, backgroundColor: colors.sunken };
  const codeBlock = { ...code, marginBottom: spacing.lg, borderRadius: radius.button };

  return StyleSheet.create({
    body: { ...typography.reader, color: colors.text },
    paragraph: { marginTop: 0, marginBottom: spacing.lg },
    textgroup: { flexShrink: 1 },
    heading1: { ...typography.title, ...headingMargins },
    heading2: { ...typography.heading, ...headingMargins },
    heading3: minorHeading,
    heading4: minorHeading,
    heading5: minorHeading,
    heading6: minorHeading,
    link: { color: colors.accentText },
    blockquote: {
      marginLeft: 0,
      marginBottom: spacing.lg,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.lg,
      borderLeftWidth: 0,
      borderRadius: radius.card,
      backgroundColor: colors.accentSoft,
    },
    bullet_list: list,
    ordered_list: list,
    list_item: { marginBottom: spacing.xs },
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
    code_inline: { ...code, padding: 0 },
    code_block: codeBlock,
    fence: codeBlock,
    hr: { marginBottom: spacing.lg, backgroundColor: colors.hairline },
    table: { marginBottom: spacing.lg, borderColor: colors.hairline },
    tr: { borderColor: colors.hairline },
    th: { fontWeight: '700' },
  });
});
