import {
  CameraRoll,
  iosRequestAddOnlyGalleryPermission,
} from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';

import { photoLibrary } from '../photo-library-service';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
  iosRequestAddOnlyGalleryPermission: jest.fn(),
}));

const cameraRoll = jest.mocked(CameraRoll);

function mockAndroid(apiLevel: number) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  return jest.spyOn(PermissionsAndroid, 'request');
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
] as const)('maps the add-only status %s of iOS to %s', async (status, expected) => {
  jest.mocked(iosRequestAddOnlyGalleryPermission).mockResolvedValueOnce(status);

  expect(await photoLibrary.requestPermission()).toBe(expected);
});

test('needs no permission from Android 10', async () => {
  const request = mockAndroid(29);

  expect(await photoLibrary.requestPermission()).toBe(true);
  expect(request).not.toHaveBeenCalled();
});

test.each([
  ['granted', true],
  ['denied', false],
  ['never_ask_again', false],
] as const)('maps the storage permission %s of Android 9 to %s', async (status, expected) => {
  mockAndroid(28).mockResolvedValueOnce(status);

  expect(await photoLibrary.requestPermission()).toBe(expected);
});

test('saves without an album', async () => {
  await photoLibrary.savePhoto('file:///cache/a.jpg');

  expect(cameraRoll.saveAsset.mock.lastCall).toEqual(['file:///cache/a.jpg', { type: 'photo' }]);
});

test('rejects when the library cannot save', async () => {
  cameraRoll.saveAsset.mockRejectedValueOnce(new Error('E_UNABLE_TO_SAVE'));

  await expect(photoLibrary.savePhoto('file:///cache/a.jpg')).rejects.toThrow('E_UNABLE_TO_SAVE');
});
