import type { LocalFile } from './files';

/** The app's documents directory, which the system never clears, unlike the cache directory. */
export interface Documents {
  /** Moves `file` into the directory as `name`. */
  saveFile: (file: LocalFile, name: string) => Promise<void>;
  /** The directory's path changes when iOS updates the app, so store a name and never its URI. */
  getUri: (name: string) => string;
  deleteFile: (name: string) => Promise<void>;
}
