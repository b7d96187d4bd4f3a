import { File, Paths } from 'expo-file-system';

import type { Documents } from '../documents';

export const nativeDocuments: Documents = {
  saveFile: ({ uri }, name) => new File(uri).move(new File(Paths.document, name)),
  getUri: (name) => new File(Paths.document, name).uri,
  deleteFile: async (name) => {
    const file = new File(Paths.document, name);
    if (file.exists) file.delete();
  },
};
