import type { Documents } from '../client/services/device/documents';

/** Returns a documents directory for tests and the preview, whose files are data or object URLs. */
export function createMemoryDocuments(): Documents & { listNames: () => string[] } {
  const urisByName = new Map<string, string>();
  return {
    saveFile: async ({ uri }, name) => void urisByName.set(name, uri),
    getUri: (name) => urisByName.get(name) ?? '',
    deleteFile: async (name) => void urisByName.delete(name),
    listNames: () => [...urisByName.keys()],
  };
}
