import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { radius } from '../../../constants/radius';
import { Text } from '../text/Text';

const DEFAULT_ASPECT_RATIO = 3 / 2;

interface MarkdownImageProps {
  url: string;
  description: string;
}

/** Shows the description in place of an image that is not on the web, or cannot be loaded. */
export function MarkdownImage({ url, description }: MarkdownImageProps): ReactElement {
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed || !/^https?:\/\//i.test(url)) {
    return <Text color="textMuted">{description}</Text>;
  }
  return (
    <Image
      accessible
      accessibilityLabel={description}
      source={url}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      onError={() => setHasFailed(true)}
      style={[styles.image, { aspectRatio }]}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', borderRadius: radius.card },
});
