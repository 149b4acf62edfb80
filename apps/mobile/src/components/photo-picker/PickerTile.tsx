import type { PhotoSummary } from '@duvak/api-types';
import { colors, radii, spacing } from '@duvak/theme';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { PhotoTile } from '../gallery/PhotoTile';

interface PickerTileProps {
  photo: PhotoSummary;
  label: string;
  role: 'radio' | 'checkbox';
  isPicked: boolean;
  onPress: () => void;
}

export function PickerTile({ label, isPicked, ...tileProps }: PickerTileProps) {
  return (
    <>
      <PhotoTile {...tileProps} aria-checked={isPicked} aria-label={label} />
      {isPicked && (
        <View aria-hidden style={styles.frame}>
          <View style={styles.mark}>
            <Check color={colors.textInverse} size={16} strokeWidth={3} />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.primary,
    backgroundColor: colors.surfaceInverse,
    pointerEvents: 'none',
  },
  mark: {
    padding: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
