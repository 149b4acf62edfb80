import { imageResizer } from '../image-resizer-service';

const mockContext = { resize: jest.fn(), renderAsync: jest.fn(), release: jest.fn() };

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PICKED_IMAGE = { uri: 'file:///tmp/1f3a.png', filename: 'first.dance.PNG' };

function mockRenderedImage(width: number, height: number) {
  const saveAsync = jest.fn().mockResolvedValue({ uri: `file:///cache/${width}x${height}.jpg` });
  const image = { width, height, saveAsync, release: jest.fn() };
  mockContext.renderAsync.mockResolvedValueOnce(image);
  return image;
}

beforeEach(() => jest.resetAllMocks());

test.each([
  { width: 8192, height: 4096, expected: { width: 4096 } },
  { width: 3000, height: 4097, expected: { height: 4096 } },
])('shrinks the longer side of $width x $height', async ({ width, height, expected }) => {
  mockRenderedImage(width, height);
  mockRenderedImage(10, 20);

  const { uri } = await imageResizer.resizeImage(PICKED_IMAGE);

  expect(mockContext.resize).toHaveBeenCalledWith(expected);
  expect(uri).toBe('file:///cache/10x20.jpg');
});

test('converts an image within the limit to JPEG without resizing', async () => {
  const image = mockRenderedImage(4096, 600);

  const actual = await imageResizer.resizeImage(PICKED_IMAGE);

  expect(actual).toEqual({ uri: 'file:///cache/4096x600.jpg', filename: 'first.dance.jpg' });
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(mockContext.resize).not.toHaveBeenCalled();
});

test('rejects and releases the bitmaps when saving fails', async () => {
  const image = mockRenderedImage(800, 600);
  image.saveAsync.mockRejectedValue(new Error('disk full'));

  await expect(imageResizer.resizeImage(PICKED_IMAGE)).rejects.toThrow('disk full');
  expect(image.release).toHaveBeenCalled();
  expect(mockContext.release).toHaveBeenCalled();
});
