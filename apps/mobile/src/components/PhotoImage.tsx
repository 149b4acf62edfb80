import { colors, durations } from '@duvak/theme';
import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';

import { useAccountScope } from '../stores/account-scope';

interface PhotoImageProps extends Omit<ImageProps, 'source' | 'placeholder'> {
  /** A media path of the API, such as a photo's `thumbUrl`. Its content never changes. */
  path: string;
  /** Shown until the image has loaded. */
  placeholderColor?: string;
}

/** An image from the studio's server, requested with the session's token and cached on disk. */
export function PhotoImage({ path, placeholderColor, style, ...props }: PhotoImageProps) {
  const { apiUrl, authHeaders } = useAccountScope();
  const source = useMemo(
    () => ({ uri: apiUrl + path, headers: authHeaders, cacheKey: path }),
    [apiUrl, authHeaders, path],
  );
  return (
    <Image
      accessibilityLabel=""
      cachePolicy="memory-disk"
      draggable={false}
      // A recycled list cell must not show the previous image while this one loads.
      recyclingKey={path}
      source={source}
      style={[{ backgroundColor: placeholderColor ?? colors.track }, style]}
      transition={durations.short}
      {...props}
    />
  );
}
