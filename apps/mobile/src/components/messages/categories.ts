import type { ThreadCategory } from '@duvak/api-types';
import type { Tint } from '@duvak/theme';
import type { LucideIcon } from 'lucide-react-native';
import BookHeart from 'lucide-react-native/icons/book-heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Package from 'lucide-react-native/icons/package';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';

export const CATEGORY_TILES: Record<ThreadCategory, { icon: LucideIcon; tint: Tint }> = {
  retouch: { icon: WandSparkles, tint: 'accent' },
  album_cover: { icon: BookHeart, tint: 'warning' },
  delivery: { icon: Package, tint: 'success' },
  other: { icon: MessageCircle, tint: 'info' },
};
