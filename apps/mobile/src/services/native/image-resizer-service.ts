import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageResizer } from '../device-services';

const MAX_SIDE_PX = 4096;
const JPEG_QUALITY = 0.92;

export const imageResizer: ImageResizer = {
  async resizeImage({ uri, filename }) {
    const context = ImageManipulator.manipulate(uri);
    // Each holds a decoded bitmap, which is too large to leave to the garbage collector.
    const nativeObjects: { release(): void }[] = [context];

    async function renderImage() {
      const renderedImage = await context.renderAsync();
      nativeObjects.push(renderedImage);
      return renderedImage;
    }

    try {
      let image = await renderImage();
      if (Math.max(image.width, image.height) > MAX_SIDE_PX) {
        context.resize(
          image.width > image.height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX },
        );
        image = await renderImage();
      }
      const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      return { uri: result.uri, filename: `${filename.replace(/\.[^.]*$/, '')}.jpg` };
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  },
};
