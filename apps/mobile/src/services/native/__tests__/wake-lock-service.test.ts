import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { wakeLock } from '../wake-lock-service';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'tag-1' }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('releases the lock when the task fails', async () => {
  await expect(wakeLock.runAwake(() => Promise.reject(new Error('failed')))).rejects.toThrow();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('tag-1');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('tag-1');
});

test('runs the task when the lock is refused', async () => {
  jest.mocked(activateKeepAwakeAsync).mockRejectedValue(new Error('no activity'));
  const task = jest.fn().mockResolvedValue(undefined);

  await wakeLock.runAwake(task);

  expect(task).toHaveBeenCalledTimes(1);
});
