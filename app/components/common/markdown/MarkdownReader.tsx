import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import Markdown, { type RenderFunction, type RenderRules } from 'react-native-markdown-display';

import { openLink } from '../../../services/linkService';
import { isAllowedLink } from '../../../utils/links';
import { Touchable } from '../buttons/Touchable';
import { MarkdownImage } from './MarkdownImage';
import { useMarkdownStyles } from './useMarkdownStyles';

const renderHeading: RenderFunction = (
  node,
  children,
  _parents,
  styles: Record<string, ViewStyle>,
) => (
  <View
    key={node.key}
    accessible
    role="heading"
    // Level 1 belongs to the screen's own title.
    aria-level={Math.max(2, Number(node.type.replace('heading', '')))}
    style={styles[`_VIEW_SAFE_${node.type}`]}
  >
    {children}
  </View>
);

const rules: RenderRules = {
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  heading4: renderHeading,
  heading5: renderHeading,
  heading6: renderHeading,
  link: ({ key, attributes }, children) => {
    const url = String(attributes.href);
    return isAllowedLink(url) ? (
      <Text key={key} role="link" onPress={() => openLink(url)}>
        {children}
      </Text>
    ) : (
      <Text key={key}>{children}</Text>
    );
  },
  blocklink: ({ key, attributes }, children) => (
    <Touchable
      key={key}
      onPress={() => openLink(String(attributes.href))}
      style={linkStyles.blockLink}
    >
      {children}
    </Touchable>
  ),
  image: ({ key, attributes }) => (
    <MarkdownImage key={key} url={String(attributes.src)} description={String(attributes.alt)} />
  ),
};

export function MarkdownReader({ markdown }: { markdown: string }): ReactElement {
  const styles = useMarkdownStyles();

  return (
    <Markdown rules={rules} style={styles}>
      {markdown}
    </Markdown>
  );
}

const linkStyles = StyleSheet.create({
  blockLink: { width: '100%' },
});
