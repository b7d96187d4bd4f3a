import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import type { Plugin } from 'vite';

/** Returns the gzipped size of the scripts and stylesheets that the built index.html references. */
export function measureFirstLoadBytes(outputDirectory: string): number {
  const html = readFileSync(join(outputDirectory, 'index.html'), 'utf8');
  const assetPaths = html.match(/\/assets\/[^"]+\.(js|css)/g) ?? [];
  return assetPaths
    .map((assetPath) => gzipSync(readFileSync(join(outputDirectory, assetPath))).length)
    .reduce((total, byteCount) => total + byteCount, 0);
}

/** Fails the build when the first load exceeds `maxBytes`. */
export function createSizeLimitPlugin(maxBytes: number): Plugin {
  return {
    name: 'size-limit',
    writeBundle({ dir = '' }) {
      const byteCount = measureFirstLoadBytes(dir);
      if (byteCount > maxBytes) {
        this.error(
          `first load is ${byteCount} bytes of gzipped JS and CSS; the limit is ${maxBytes}`,
        );
      }
    },
  };
}
