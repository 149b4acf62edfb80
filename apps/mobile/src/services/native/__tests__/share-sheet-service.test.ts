import { mockFiles } from '../../../../dev/testing/mock-file-system';
import { shareSheet } from '../share-sheet-service';

const mockOpen = jest.fn();

jest.mock('react-native-share', () => ({ open: (options: object): unknown => mockOpen(options) }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-file-system', () =>
  jest.requireActual<object>('../../../../dev/testing/mock-file-system'),
);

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

test("shares text as a named file, which replaces the previous launch's files", async () => {
  mockFiles.set('file:///cache/temporary/earlier/a.jpg', 'jpeg');
  const url = 'file:///cache/temporary/uuid/Işıl_Can.csv';

  await shareSheet.shareTextFile({
    filename: 'Işıl/Can.csv',
    mimeType: 'text/csv',
    content: 'a,b',
  });

  expect(mockOpen).toHaveBeenLastCalledWith({ url, type: 'text/csv', failOnCancel: false });
  expect([...mockFiles]).toEqual([[url, 'a,b']]);
});

test('rejects when the sheet cannot open', async () => {
  mockOpen.mockRejectedValueOnce(new Error('not_available'));

  await expect(shareSheet.shareText('text')).rejects.toThrow('not_available');
});
