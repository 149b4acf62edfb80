import { setStringAsync } from 'expo-clipboard';

import { clipboard } from '../clipboard-service';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('copies the text to the system clipboard', async () => {
  await clipboard.copyText('IMG_0001, IMG_0002');

  expect(setStringAsync).toHaveBeenCalledWith('IMG_0001, IMG_0002');
});

test('rejects when the clipboard fails', async () => {
  jest.mocked(setStringAsync).mockRejectedValueOnce(new Error('clipboard unavailable'));

  await expect(clipboard.copyText('text')).rejects.toThrow('clipboard unavailable');
});
