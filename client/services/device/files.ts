export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** A file on the server, with the headers that authorize reading it. */
export interface RemoteSource {
  uri: string;
  headers: Record<string, string>;
}

export interface Files {
  /** Resolves to null if the user cancels. */
  pickDocument: (mimeTypes: string[]) => Promise<LocalFile | null>;
  /** Downloads `source` into the cache directory. Rejects on an error status. */
  downloadFile: (source: RemoteSource, target: Omit<LocalFile, 'uri'>) => Promise<LocalFile>;
  /** Deletes the documents that `downloadFile` and the PDF viewer left in the cache directory. */
  deleteDownloads: () => void;
  shareFile: (file: LocalFile) => Promise<void>;
  appendToForm: (formData: FormData, fieldName: string, file: LocalFile) => Promise<void>;
}
