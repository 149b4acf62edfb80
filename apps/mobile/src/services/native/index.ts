import { Platform } from 'react-native';

import type { DeviceServices } from '../device-services';
import { AndroidDatePicker } from './AndroidDatePicker';
import { clipboard } from './clipboard-service';
import { connectivity } from './connectivity-service';
import { externalLinks } from './external-links-service';
import { fileTransfer } from './file-transfer-service';
import { haptics } from './haptics-service';
import { imageCache } from './image-cache-service';
import { imagePicker } from './image-picker-service';
import { imageResizer } from './image-resizer-service';
import { IosDatePicker } from './IosDatePicker';
import { photoLibrary } from './photo-library-service';
import { createPushService } from './push-notification-service';
import { shareSheet } from './share-sheet-service';
import { createShortcuts } from './shortcuts-service';
import { tokenStorage } from './token-storage-service';
import { wakeLock } from './wake-lock-service';

export const nativeServices: DeviceServices = {
  clipboard,
  connectivity,
  DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  externalLinks,
  fileTransfer,
  haptics,
  imageCache,
  imagePicker,
  imageResizer,
  photoLibrary,
  push: createPushService(),
  shareSheet,
  shortcuts: createShortcuts(),
  tokenStorage,
  wakeLock,
};
