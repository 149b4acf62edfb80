import AsyncStorage from '@react-native-async-storage/async-storage';

import { applyAndroidValueLimit, failWrites } from '../../../dev/testing/app-storage';
import { loadText, MAX_CHUNK_BYTES, saveText } from '../chunked-storage';

beforeEach(applyAndroidValueLimit);

it.each(['a', 'ğ', '₺', '💍', 'a💍'])('stores 1,000,000 × "%s" in bounded chunks', async (unit) => {
  const expected = `"${unit.repeat(1_000_000)}`;
  failWrites((_key, value) => Buffer.byteLength(value) > MAX_CHUNK_BYTES);

  await saveText('key', expected);

  expect((await loadText('key')) === expected).toBe(true);
});

it.each([1, 2, 3, 4])(
  'keeps the previous text if the app ends at write %i',
  async (writeNumber) => {
    await saveText('key', 'previous');
    let writeCount = 0;
    failWrites(() => ++writeCount >= writeNumber);
    jest.mocked(AsyncStorage).getAllKeys.mockRejectedValueOnce(new Error('process ended'));

    await expect(saveText('key', 'x'.repeat(700_000))).rejects.toThrow();

    expect(await loadText('key')).toBe('previous');
  },
);

it('frees the chunks of a write that ran out of space', async () => {
  let writeCount = 0;
  failWrites(() => ++writeCount > 2);

  await expect(saveText('key', 'x'.repeat(700_000))).rejects.toThrow('write failed');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('deletes the chunks of the replaced text', async () => {
  await saveText('key', 'x'.repeat(700_000));

  await saveText('key', 'short');

  expect([...(await AsyncStorage.getAllKeys())].sort()).toEqual(['key', 'key#2.0']);
});
