import type { StackNavigationOptions } from '@react-navigation/stack';

import type { PhotoFilter } from '../../hooks/use-gallery';
import { SelectionReviewScreen } from '../../screens/couple/SelectionReviewScreen';
import { PhotoViewerScreen } from '../../screens/photos/PhotoViewerScreen';
import { CouplePhotosScreen } from '../../screens/staff/CouplePhotosScreen';
import { Stack } from '../stack';

export type PhotoParamList = {
  CouplePhotos: { coupleId: string; filter?: 'favourites' };
  PhotoViewer: { coupleId: string; photoId: string; filter?: PhotoFilter };
  SelectionReview: undefined;
};

// The screen below shows through during the viewer's own drag to dismiss.
const VIEWER_OPTIONS: StackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  cardOverlayEnabled: false,
  gestureEnabled: false,
};

export const photoScreens = (
  <Stack.Group>
    <Stack.Screen component={CouplePhotosScreen} name="CouplePhotos" />
    <Stack.Screen component={PhotoViewerScreen} name="PhotoViewer" options={VIEWER_OPTIONS} />
    <Stack.Screen component={SelectionReviewScreen} name="SelectionReview" />
  </Stack.Group>
);
