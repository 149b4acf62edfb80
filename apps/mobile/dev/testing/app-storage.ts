import AsyncStorage from '@react-native-async-storage/async-storage';

const ANDROID_VALUE_LIMIT_BYTES = 2 * 1024 * 1024;

/** Resolves when the mocked storage, which uses no timers, has finished every operation. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Makes `setItem` reject for the entries that `shouldFail` matches, until the test ends. */
export function failWrites(shouldFail: (key: string, value: string) => boolean) {
  jest.mocked(AsyncStorage).setItem.mockImplementation(async (key, value) => {
    if (shouldFail(key, value)) throw new Error(`write failed: key=${key}`);
    // As on a phone, the value is stored as UTF-8.
    await AsyncStorage.multiSet([[key, Buffer.from(value).toString()]]);
  });
}

/** A test file that calls `failWrites` calls this before each test. */
export function applyAndroidValueLimit() {
  failWrites((_key, value) => Buffer.byteLength(value) > ANDROID_VALUE_LIMIT_BYTES);
}

/** Returns every key and value as one string. */
export async function dumpStorage() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat().join('\n');
}
