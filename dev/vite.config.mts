import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import {
  createDevicePlugin,
  createLibraryWebFilesPlugin,
  createWorkletsPlugin,
} from './server/vitePlugins.ts';

const DEFAULT_PORT = 5173;

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  cacheDir: '../node_modules/.vite',
  clearScreen: false,
  plugins: [
    react(),
    createWorkletsPlugin(),
    createLibraryWebFilesPlugin(),
    createDevicePlugin(process.env.DEVICE_DIR || '.device'),
  ],
  // Globals that React Native provides and its libraries read.
  define: {global: 'globalThis', __DEV__: String(mode === 'development')},
  resolve: {alias: [{find: /^react-native$/, replacement: 'react-native-web'}]},
  optimizeDeps: {rolldownOptions: {plugins: [createLibraryWebFilesPlugin()]}},
  server: {
    host: '127.0.0.1',
    port: Number(process.env.PORT || DEFAULT_PORT),
    // A second server on another port would open the same database.
    strictPort: true,
    // By default Vite lets pages on other local ports pass the CORS preflight.
    cors: false,
    fs: {allow: ['..']},
  },
}));
