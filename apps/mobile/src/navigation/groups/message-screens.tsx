import type { ThreadCategory } from '@duvak/api-types';

import { AttachPhotosScreen } from '../../screens/messages/AttachPhotosScreen';
import { NewRequestScreen } from '../../screens/messages/NewRequestScreen';
import { ThreadScreen } from '../../screens/messages/ThreadScreen';
import { Stack } from '../stack';

export type MessageParamList = {
  Thread: { threadId: string };
  /** For couples only. The parameters are the initial state of the form. */
  NewRequest: { category?: ThreadCategory; photoIds?: string[]; text?: string } | undefined;
  AttachPhotos: { coupleId: string; draftId: string };
};

export const messageScreens = (
  <Stack.Group>
    <Stack.Screen component={ThreadScreen} name="Thread" />
    <Stack.Screen component={NewRequestScreen} name="NewRequest" />
    <Stack.Screen component={AttachPhotosScreen} name="AttachPhotos" />
  </Stack.Group>
);
