import { Platform } from 'react-native';
import { launchImageLibrary, type ImagePickerResponse } from 'react-native-image-picker';

import { imagePicker } from '../image-picker-service';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const mockDeleteFile = jest.fn();
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: jest.fn(() => ({ exists: true, delete: mockDeleteFile })),
}));

function pickImages(response: ImagePickerResponse, isMultiple = true) {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce(response);
  return imagePicker.pickImages({ isMultiple });
}

test('returns each picked file with its original name', async () => {
  const actual = await pickImages({
    assets: [{ uri: 'file:///tmp/1f3a.jpg', fileName: 'IMG_0042.jpg', width: 6000 }],
  });

  expect(actual).toEqual([{ uri: 'file:///tmp/1f3a.jpg', filename: 'IMG_0042.jpg' }]);
});

test.each([
  [true, 0],
  [false, 1],
])('requests unresized originals: isMultiple=%s', async (isMultiple, selectionLimit) => {
  await pickImages({ assets: [] }, isMultiple);

  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    selectionLimit,
    assetRepresentationMode: 'compatible',
  });
});

test('returns no images when the user cancels', async () => {
  expect(await pickImages({ didCancel: true })).toEqual([]);
});

test.each(['permission', 'others'] as const)('rejects on errorCode=%s', async (errorCode) => {
  await expect(pickImages({ errorCode })).rejects.toThrow(`errorCode=${errorCode}`);
});

test('rejects an asset without a file', async () => {
  await expect(pickImages({ assets: [{ fileName: 'a.jpg' }] })).rejects.toThrow('incomplete asset');
});

test.each([
  ['ios', 'file:///tmp/1f3a.jpg', 1],
  ['android', 'file:///cache/1f3a.jpg', 1],
  ['android', 'file:///storage/DCIM/IMG_0042.jpg', 0],
] as const)('deletes only a copy: os=%s uri=%s', (os, uri, expectedDeleteCount) => {
  jest.replaceProperty(Platform, 'OS', os);
  mockDeleteFile.mockClear();

  imagePicker.releaseImage({ uri, filename: 'IMG_0042.jpg' });

  expect(mockDeleteFile).toHaveBeenCalledTimes(expectedDeleteCount);
});
