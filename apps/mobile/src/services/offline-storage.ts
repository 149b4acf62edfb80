import AsyncStorage from '@react-native-async-storage/async-storage';

import { deleteKeys, isChunkKey, loadText, saveText } from './chunked-storage';
import type { ImageCache } from './device-services';

const KEY_PREFIX = 'offline:';

/** Raise it when a stored shape changes, and convert the earlier formats in `loadRecord`. */
const FORMAT_VERSION = 1;

/** The record with the queued favourite taps. */
export const SELECTION_RECORD_NAME = 'selection';
/** The record with the drafts and unsent messages. */
export const OUTBOX_RECORD_NAME = 'outbox';

/** The server has no copy of these, so they outlast an expired session. */
const UNSENT_RECORD_NAMES = [SELECTION_RECORD_NAME, OUTBOX_RECORD_NAME];

interface Envelope {
  formatVersion: number;
  value: unknown;
}

/** One account's JSON values by name. Reads are from memory; writes follow in the background. */
export interface AccountRecords {
  values: ReadonlyMap<string, unknown>;
  /** Does nothing once the account is closed. A failed write keeps the previous stored value. */
  saveRecord: (name: string, value: unknown) => void;
}

export type OfflineStorage = ReturnType<typeof createOfflineStorage>;

async function loadRecord(key: string) {
  const { formatVersion, value } = JSON.parse(await loadText(key)) as Envelope;
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`unknown format: key=${key}, formatVersion=${formatVersion}`);
  }
  return value;
}

/** Keeps the data of one account at a time. No method rejects: the app works without storage. */
export function createOfflineStorage(imageCache: ImageCache) {
  let lastOperation: Promise<unknown> = Promise.resolve();
  let openRecords: AccountRecords | null = null;

  /** Operations run in order, so a write cannot restore what a later deletion removed. */
  async function enqueueOperation(runOperation: () => Promise<unknown>) {
    lastOperation = Promise.allSettled([lastOperation.then(runOperation)]);
    await lastOperation;
  }

  function createRecords(prefix: string, values: Map<string, unknown>) {
    const queuedNames = new Set<string>();
    const records: AccountRecords = {
      values,
      saveRecord(name, value) {
        if (records !== openRecords) return;
        values.set(name, value);
        if (queuedNames.has(name)) return;
        queuedNames.add(name);
        void enqueueOperation(() => {
          queuedNames.delete(name);
          const envelope: Envelope = { formatVersion: FORMAT_VERSION, value: values.get(name) };
          return saveText(prefix + name, JSON.stringify(envelope));
        });
      },
    };
    return records;
  }

  return {
    /** Deletes the data of every other account and loads this one's. */
    openAccount: async (accountId: string) => {
      const prefix = `${KEY_PREFIX}${accountId}:`;
      const values = new Map<string, unknown>();
      openRecords = createRecords(prefix, values);

      void enqueueOperation(async () => {
        const deletedCount = await deleteKeys(
          (key) => key.startsWith(KEY_PREFIX) && !key.startsWith(prefix),
        );
        if (deletedCount > 0) await imageCache.clearImages();
      });
      await enqueueOperation(async () => {
        const keys = await AsyncStorage.getAllKeys();
        // An unreadable record is skipped. The next save replaces it.
        await Promise.allSettled(
          keys
            .filter((key) => key.startsWith(prefix) && !isChunkKey(key))
            .map(async (key) => values.set(key.slice(prefix.length), await loadRecord(key))),
        );
      });
    },

    /** Deletes the stored records and the cached images. */
    closeAccount: (reason: 'signedOut' | 'expired') => {
      openRecords = null;
      const isKept = (key: string) =>
        reason === 'expired' && UNSENT_RECORD_NAMES.includes(key.split(/[:#]/)[2] ?? '');
      return enqueueOperation(() =>
        Promise.allSettled([
          deleteKeys((key) => key.startsWith(KEY_PREFIX) && !isKept(key)),
          imageCache.clearImages(),
        ]),
      );
    },

    getRecords: () => {
      if (!openRecords) throw new Error('getRecords must be called after openAccount');
      return openRecords;
    },
  };
}
