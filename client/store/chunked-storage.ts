import type { KeyValueStorage } from '@/services/device/storage';

// A UTF-16 code unit takes at most 3 bytes in UTF-8, and Android cannot read a row above 2 MB.
const defaultChunkLength = 600_000;

const highSurrogatePattern = /[\uD800-\uDBFF]/;

interface ChunkManifest {
  chunkCount: number;
  isComplete: boolean;
}

function splitIntoChunks(value: string, chunkLength: number): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < value.length;) {
    const splitsSurrogatePair = highSurrogatePattern.test(value.charAt(start + chunkLength - 1));
    const end = start + chunkLength + (splitsSurrogatePair ? 1 : 0);
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * Returns a storage that splits a value over the keys `key.0`, `key.1` and so on. `key` itself
 * holds a `ChunkManifest`, so an interrupted write reads as no value and leaves no stray chunk.
 */
export function createChunkedStorage(
  storage: KeyValueStorage,
  chunkLength = defaultChunkLength,
): KeyValueStorage {
  const pendingOperations = new Map<string, Promise<unknown>>();

  /** Runs the operations on one key in the order of their calls. */
  function enqueueOperation<Result>(key: string, run: () => Promise<Result>): Promise<Result> {
    const result = (pendingOperations.get(key) ?? Promise.resolve()).then(run, run);
    pendingOperations.set(key, result);
    return result;
  }

  async function readManifest(key: string): Promise<ChunkManifest> {
    const manifest = await storage.getItem(key);
    return manifest ? JSON.parse(manifest) : { chunkCount: 0, isComplete: false };
  }

  function writeManifest(key: string, manifest: ChunkManifest): Promise<void> {
    return storage.setItem(key, JSON.stringify(manifest));
  }

  async function readValue(key: string): Promise<string | null> {
    const { chunkCount, isComplete } = await readManifest(key);
    if (!isComplete) return null;
    const chunks = await Promise.all(
      Array.from({ length: chunkCount }, (_, index) => storage.getItem(`${key}.${index}`)),
    );
    return chunks.join('');
  }

  async function writeChunks(key: string, chunks: string[]): Promise<void> {
    const chunkCount = Math.max(chunks.length, (await readManifest(key)).chunkCount);
    // Replacing one chunk by another is atomic by itself.
    if (chunkCount > 1) await writeManifest(key, { chunkCount, isComplete: false });
    for (let index = 0; index < chunkCount; index++) {
      if (index < chunks.length) await storage.setItem(`${key}.${index}`, chunks[index]);
      else await storage.removeItem(`${key}.${index}`);
    }
    if (chunks.length === 0) await storage.removeItem(key);
    else await writeManifest(key, { chunkCount: chunks.length, isComplete: true });
  }

  return {
    getItem: (key) => enqueueOperation(key, () => readValue(key)),
    setItem: (key, value) =>
      enqueueOperation(key, () => writeChunks(key, splitIntoChunks(value, chunkLength))),
    removeItem: (key) => enqueueOperation(key, () => writeChunks(key, [])),
  };
}
