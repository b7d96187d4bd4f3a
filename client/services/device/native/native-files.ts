import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '../files';

const downloadExtensions = ['.pdf', '.xlsx'];

export const nativeFiles: Files = {
  pickDocument: async (mimeTypes) => {
    const result = await getDocumentAsync({ type: mimeTypes });
    if (result.canceled) return null;
    const { uri, name, mimeType = 'application/octet-stream' } = result.assets[0];
    return { uri, name, mimeType };
  },

  downloadFile: async ({ uri, headers }, target) => {
    const file = await File.downloadFileAsync(uri, new File(Paths.cache, target.name), {
      headers,
      idempotent: true,
    });
    return { ...target, uri: file.uri };
  },

  deleteDownloads: () => {
    for (const entry of Paths.cache.list()) {
      if (entry instanceof File && downloadExtensions.includes(entry.extension)) entry.delete();
    }
  },

  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),

  // React Native's FormData streams a part from its `uri`, which the DOM types do not describe.
  appendToForm: async (formData, fieldName, { uri, name, mimeType }) => {
    formData.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
  },
};
