import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { createBrotliPlugin } from './plugins/brotli.ts';
import { createDesignTokensPlugin } from './plugins/design-tokens.ts';
import { createSizeLimitPlugin } from './plugins/size-limit.ts';

export default defineConfig({
  plugins: [
    react(),
    createDesignTokensPlugin(),
    createSizeLimitPlugin(140_000),
    createBrotliPlugin(),
  ],
  resolve: { tsconfigPaths: true },
  build: {
    // The server's Content-Security-Policy rejects fonts in data: URLs.
    assetsInlineLimit: 0,
    modulePreload: { polyfill: false },
    // Brotli is expected to take most of this short build.
    rolldownOptions: { checks: { bundlerTimings: false } },
  },
});
