import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const extensions = ['.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: {
    extensions: [...extensions.map((extension) => `.web${extension}`), ...extensions],
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      // The same icons as plain SVG, which spares the browser react-native-svg.
      { find: /^lucide-react-native\/icons\/(.+)$/, replacement: 'lucide-react/dist/esm/icons/$1.mjs' },
    ],
  },
  server: { proxy: { '/api': 'http://127.0.0.1:3000' } },
  build: { outDir: '../../dist/web', emptyOutDir: true, chunkSizeWarningLimit: 1100 },
  plugins: [
    react(),
    VitePWA({
      injectRegister: false,
      manifest: false,
      workbox: {
        globPatterns: ['**/*.{js,css,html,svg,woff2}'],
        navigateFallbackDenylist: [/^\/(api|admin)\b/],
        inlineWorkboxRuntime: true,
        skipWaiting: true,
        clientsClaim: true,
      },
    }),
  ],
}));
