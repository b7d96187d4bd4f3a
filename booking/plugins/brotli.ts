import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import type { Plugin } from 'vite';

/** Writes `NAME.br` beside each script and stylesheet, for the server to send as it is. */
export function createBrotliPlugin(): Plugin {
  return {
    name: 'brotli',
    writeBundle({ dir = '' }, bundle) {
      for (const fileName of Object.keys(bundle).filter((name) => /\.(js|css)$/.test(name))) {
        const filePath = join(dir, fileName);
        writeFileSync(`${filePath}.br`, brotliCompressSync(readFileSync(filePath)));
      }
    },
  };
}
