import { radii, sizes, tints, type Tint } from '@duvak/theme';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

export function IconTile({ icon: Icon, tint = 'info' }: { icon: LucideIcon; tint?: Tint }) {
  return (
    <View style={[styles.tile, { backgroundColor: tints[tint].background }]}>
      <Icon color={tints[tint].foreground} size={19} strokeWidth={1.8} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
  },
});
