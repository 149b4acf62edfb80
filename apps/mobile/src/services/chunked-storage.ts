// Stores text of any length in AsyncStorage. Calls for one key must not overlap.
import AsyncStorage from '@react-native-async-storage/async-storage';

/** Android cannot read a value over about 2 MB. */
export const MAX_CHUNK_BYTES = 900_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
const MAX_CHUNK_LENGTH = MAX_CHUNK_BYTES / MAX_UTF8_BYTES_PER_CODE_UNIT;
const CHUNK_SUFFIX = /#\d+\.\d+$/;

/** The value at the text's own key. Writing it commits a generation of chunks. */
interface Manifest {
  generation: number;
  chunkCount: number;
}

export function isChunkKey(key: string) {
  return CHUNK_SUFFIX.test(key);
}

function getChunkKey(key: string, generation: number, index: number) {
  return `${key}#${generation}.${index}`;
}

function listChunkKeys(key: string, { generation, chunkCount }: Manifest) {
  return Array.from({ length: chunkCount }, (_, index) => getChunkKey(key, generation, index));
}

function splitText(text: string) {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

async function loadManifest(key: string) {
  const json = await AsyncStorage.getItem(key);
  return json === null ? null : (JSON.parse(json) as Manifest);
}

export async function deleteKeys(shouldDelete: (key: string) => boolean) {
  const keys = (await AsyncStorage.getAllKeys()).filter(shouldDelete);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  return keys.length;
}

/** Rejects if `key` or one of its chunks is missing. */
export async function loadText(key: string) {
  const manifest = await loadManifest(key);
  if (!manifest) throw new Error(`manifest is missing: key=${key}`);
  const entries = await AsyncStorage.multiGet(listChunkKeys(key, manifest));
  const chunks = entries.map(([chunkKey, chunk]) => {
    if (chunk === null) throw new Error(`chunk is missing: key=${chunkKey}`);
    return chunk;
  });
  return chunks.join('');
}

/** If it fails or is interrupted, `loadText` still returns the previous text. */
export async function saveText(key: string, text: string) {
  let committed = await loadManifest(key).catch(() => null);
  const chunks = splitText(text);
  const manifest = { generation: (committed?.generation ?? 0) + 1, chunkCount: chunks.length };
  try {
    for (const [index, chunk] of chunks.entries()) {
      await AsyncStorage.setItem(getChunkKey(key, manifest.generation, index), chunk);
    }
    await AsyncStorage.setItem(key, JSON.stringify(manifest));
    committed = manifest;
  } finally {
    const committedKeys = new Set(committed ? listChunkKeys(key, committed) : []);
    await deleteKeys((other) => other.startsWith(`${key}#`) && !committedKeys.has(other));
  }
}
