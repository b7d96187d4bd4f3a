import type { Files, RemoteSource } from '@/services/device/files';

export async function fetchObjectUrl({ uri, headers }: RemoteSource): Promise<string> {
  const response = await fetch(uri, { headers });
  if (!response.ok) throw new Error(`GET ${uri}: status ${response.status}`);
  return URL.createObjectURL(await response.blob());
}

export const previewFiles: Files = {
  pickDocument: (mimeTypes) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: mimeTypes.join(','),
      });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file ? { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type } : null,
        );
      };
      input.click();
    }),

  downloadFile: async (source, target) => ({ ...target, uri: await fetchObjectUrl(source) }),

  // A download is an object URL, which the page does not persist.
  deleteDownloads: () => {},

  shareFile: async ({ uri, name }) =>
    Object.assign(document.createElement('a'), { href: uri, download: name }).click(),

  appendToForm: async (formData, fieldName, { uri, name }) => {
    const response = await fetch(uri);
    formData.append(fieldName, await response.blob(), name);
  },
};
