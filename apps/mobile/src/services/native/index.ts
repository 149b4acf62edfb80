import { Platform } from 'react-native';

import type { DeviceServices } from '../device-services';
import { AndroidDatePicker } from './AndroidDatePicker';
import { clipboard } from './clipboard-service';
import { externalLinks } from './external-links-service';
import { fileTransfer } from './file-transfer-service';
import { haptics } from './haptics-service';
import { imagePicker } from './image-picker-service';
import { IosDatePicker } from './IosDatePicker';
import { tokenStorage } from './token-storage-service';

export const nativeServices: DeviceServices = {
  clipboard,
  DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  externalLinks,
  fileTransfer,
  haptics,
  imagePicker,
  tokenStorage,
};
