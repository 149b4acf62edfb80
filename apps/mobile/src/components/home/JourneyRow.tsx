import { useNavigation } from '@react-navigation/native';
import BookHeart from 'lucide-react-native/icons/book-heart';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Music from 'lucide-react-native/icons/music';

import { Row } from '../Row';

const ROUTE_STYLES = {
  Deliveries: { icon: Clapperboard, tint: 'success' },
  AlbumDesign: { icon: BookHeart, tint: 'accent' },
  Songs: { icon: Music, tint: 'warning' },
  ShootGuide: { icon: BookOpen, tint: 'info' },
} as const;

interface JourneyRowProps {
  route: keyof typeof ROUTE_STYLES;
  title: string;
  subtitle?: string;
}

/** A row that opens one of the couple's screens, with the same icon on Home and under More. */
export function JourneyRow({ route, ...texts }: JourneyRowProps) {
  const navigation = useNavigation();
  return <Row {...ROUTE_STYLES[route]} {...texts} onPress={() => navigation.navigate(route)} />;
}
