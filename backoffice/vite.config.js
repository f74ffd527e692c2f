import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { buildPaletteCss } from './src/theme/buildPaletteCss.js';

// The colours are part of the document, so the first paint already follows the system's theme.
const palettePlugin = {
  name: 'palette-css',
  transformIndexHtml: () => [{ tag: 'style', children: buildPaletteCss(), injectTo: 'head' }],
};

export default defineConfig({
  base: '/admin/',
  plugins: [react(), palettePlugin],
  build: {
    rolldownOptions: {
      // The libraries change less often than the application, so browsers keep them cached.
      output: {
        codeSplitting: {
          groups: [
            { name: 'react', test: /node_modules[\\/]react(-dom|-router)?[\\/]/ },
            { name: 'libraries', test: /node_modules/ },
          ],
        },
      },
    },
  },
});
