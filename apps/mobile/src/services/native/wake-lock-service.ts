import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '../device-services';

export const wakeLock: WakeLock = {
  async runAwake(task) {
    const tag = randomUUID();
    // Android rejects both calls without a current activity. The task does not depend on them.
    await Promise.allSettled([activateKeepAwakeAsync(tag)]);
    try {
      await task();
    } finally {
      await Promise.allSettled([deactivateKeepAwake(tag)]);
    }
  },
};
