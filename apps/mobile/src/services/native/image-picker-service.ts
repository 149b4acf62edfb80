import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';

import type { ImagePicker, PickedImage } from '../device-services';

const NO_SELECTION_LIMIT = 0;

export const imagePicker: ImagePicker = {
  async pickImages({ isMultiple }) {
    // A size or quality option would re-encode each image and drop its EXIF capture time.
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: isMultiple ? NO_SELECTION_LIMIT : 1,
      // The system converts HEIC, which the server cannot always decode, to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(`image picker failed: errorCode=${errorCode} errorMessage=${errorMessage}`);
    }
    return assets.map(toPickedImage);
  },

  releaseImage({ uri }) {
    // On Android the library copies only content: URIs. A file: URI is the user's original.
    const isCopy = Platform.OS === 'ios' || uri.startsWith(Paths.cache.uri);
    const file = new File(uri);
    if (isCopy && file.exists) file.delete();
  },
};

function toPickedImage({ uri, fileName }: Asset): PickedImage {
  if (!uri || !fileName) {
    throw new Error(`image picker returned an incomplete asset: uri=${uri} fileName=${fileName}`);
  }
  return { uri, filename: fileName };
}
