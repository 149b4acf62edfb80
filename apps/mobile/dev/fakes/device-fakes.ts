import {
  FakeFileTransfer,
  FakeImageCache,
  FakeImagePicker,
  FakeImageResizer,
  FakePhotoLibrary,
  FakeShareSheet,
} from './fake-media-services';
import { FakePushService } from './fake-push-service';
import {
  FakeClipboard,
  FakeConnectivity,
  FakeExternalLinks,
  FakeHaptics,
  FakeShortcuts,
  FakeWakeLock,
} from './fake-services';
import { FakeTokenStorage } from './fake-token-storage';

/** The fakes that are not components, so that end-to-end tests can import their types. */
export function createDeviceFakes() {
  return {
    clipboard: new FakeClipboard(),
    connectivity: new FakeConnectivity(),
    externalLinks: new FakeExternalLinks(),
    fileTransfer: new FakeFileTransfer(),
    haptics: new FakeHaptics(),
    imageCache: new FakeImageCache(),
    imagePicker: new FakeImagePicker(),
    imageResizer: new FakeImageResizer(),
    photoLibrary: new FakePhotoLibrary(),
    push: new FakePushService(),
    shareSheet: new FakeShareSheet(),
    shortcuts: new FakeShortcuts(),
    tokenStorage: new FakeTokenStorage(),
    wakeLock: new FakeWakeLock(),
  };
}
