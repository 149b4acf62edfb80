import type { Song } from '@duvak/api-types';

import { AlbumDesignScreen } from '../../screens/couple/AlbumDesignScreen';
import { DeliveriesScreen } from '../../screens/couple/DeliveriesScreen';
import { GuideNoteScreen } from '../../screens/couple/GuideNoteScreen';
import { ShootGuideScreen } from '../../screens/couple/ShootGuideScreen';
import { SongFormScreen } from '../../screens/couple/SongFormScreen';
import { SongsScreen } from '../../screens/couple/SongsScreen';
import { Stack } from '../stack';

export type JourneyParamList = {
  AlbumDesign: undefined;
  Songs: undefined;
  /** `song` is the initial state of the form. Without it, the form adds a song. */
  SongForm: { song?: Song };
  ShootGuide: undefined;
  GuideNote: { noteId: string };
  Deliveries: undefined;
};

export const journeyScreens = (
  <Stack.Group>
    <Stack.Screen component={AlbumDesignScreen} name="AlbumDesign" />
    <Stack.Screen component={SongsScreen} name="Songs" />
    <Stack.Screen component={SongFormScreen} name="SongForm" />
    <Stack.Screen component={ShootGuideScreen} name="ShootGuide" />
    <Stack.Screen component={GuideNoteScreen} name="GuideNote" />
    <Stack.Screen component={DeliveriesScreen} name="Deliveries" />
  </Stack.Group>
);
