import { shareSheet } from '../share-sheet-service';

const mockOpen = jest.fn();

jest.mock('react-native-share', () => ({ open: (options: object): unknown => mockOpen(options) }));

test('shares a local file with its type, and treats a dismissal as no failure', async () => {
  await shareSheet.shareFile({ uri: 'file:///cache/a.jpg', mimeType: 'image/jpeg' });

  expect(mockOpen).toHaveBeenLastCalledWith({
    url: 'file:///cache/a.jpg',
    type: 'image/jpeg',
    failOnCancel: false,
  });
});

test('shares text', async () => {
  await shareSheet.shareText('IMG_0001');

  expect(mockOpen).toHaveBeenLastCalledWith({ message: 'IMG_0001', failOnCancel: false });
});

test('rejects when the sheet cannot open', async () => {
  mockOpen.mockRejectedValueOnce(new Error('not_available'));

  await expect(shareSheet.shareText('text')).rejects.toThrow('not_available');
});
