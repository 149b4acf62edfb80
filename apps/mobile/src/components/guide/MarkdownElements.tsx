import { colors, radii } from '@duvak/theme';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { useExternalLinks } from '../../hooks/use-external-links';
import { isHttpsUrl } from '../../utils/markdown';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const INITIAL_ASPECT_RATIO = 3 / 2;

interface MarkdownLinkProps {
  url: string;
  /** True if `children` holds an image, which cannot be nested in text. */
  isBlock?: boolean;
  children: ReactNode;
}

/** Only an https `url` becomes a link. */
export function MarkdownLink({ url, isBlock, children }: MarkdownLinkProps) {
  const openExternal = useExternalLinks();
  if (!isHttpsUrl(url)) return children;

  const Link = isBlock ? Touchable : NativeText;
  return (
    <Link
      onPress={() => openExternal((links) => links.openUrl(url))}
      role="link"
      style={!isBlock && styles.link}
    >
      {children}
    </Link>
  );
}

/** `description` replaces an image that is not https or fails to load. */
export function MarkdownImage({ url, description }: { url: string; description: string }) {
  const [aspectRatio, setAspectRatio] = useState(INITIAL_ASPECT_RATIO);
  const [hasFailed, setHasFailed] = useState(false);
  if (!isHttpsUrl(url) || hasFailed) return <Text color="textSecondary">{description}</Text>;

  return (
    <Image
      accessibilityLabel={description}
      accessible={description !== ''}
      draggable={false}
      onError={() => setHasFailed(true)}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      source={{ uri: url }}
      style={[styles.image, { aspectRatio }]}
    />
  );
}

const styles = StyleSheet.create({
  link: { color: colors.primary, textDecorationLine: 'underline' },
  image: { width: '100%', borderRadius: radii.chip, backgroundColor: colors.track },
});
