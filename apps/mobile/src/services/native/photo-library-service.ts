import {
  CameraRoll,
  iosRequestAddOnlyGalleryPermission,
} from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';

import type { PhotoLibrary } from '../device-services';

/** From Android 10, an app adds to the media store without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

export const photoLibrary: PhotoLibrary = {
  async requestPermission() {
    if (Platform.OS !== 'android') {
      const status = await iosRequestAddOnlyGalleryPermission();
      return status === 'granted' || status === 'limited';
    }
    if (Platform.Version >= SCOPED_STORAGE_API_LEVEL) return true;
    const status = await PermissionsAndroid.request('android.permission.WRITE_EXTERNAL_STORAGE');
    return status === 'granted';
  },

  async savePhoto(uri) {
    // Naming an album would need read access on iOS.
    await CameraRoll.saveAsset(uri, { type: 'photo' });
  },
};
